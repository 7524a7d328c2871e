import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/field-schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { feedItemSchema } from '../episodes/schemas.ts';
import { profileSummarySchema } from '../profiles/schemas.ts';
import { seriesSummarySchema } from '../series/series-summary-schema.ts';

export const libraryQuerySchema = pageQuerySchema.extend({
  section: z.enum(['favorites', 'liked', 'history']).default('favorites'),
});

const entrySchema = z.object({
  id: idSchema.describe('The id of the series, profile or episode'),
  at: timestampSchema,
});

export const libraryItemSchema = z
  .discriminatedUnion('type', [
    entrySchema.extend({ type: z.literal('series'), series: seriesSummarySchema }),
    entrySchema.extend({ type: z.literal('profile'), profile: profileSummarySchema }),
    entrySchema.extend({ type: z.literal('episode'), episode: feedItemSchema }),
  ])
  .meta({ id: 'LibraryItem' });
export type LibraryItem = z.infer<typeof libraryItemSchema>;
