import { z } from 'zod';
import { createTextSchema } from '../../http/field-schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { feedItemSchema } from '../episodes/schemas.ts';
import { seriesSummarySchema } from '../series/series-summary-schema.ts';

export const seriesListQuerySchema = pageQuerySchema.extend({ list: z.enum(['trending', 'new']) });

export const tagParamsSchema = z.object({ tag: createTextSchema(LIMITS.tag) });

export const discoverySchema = z
  .object({
    tags: z.array(z.string()).describe('The most frequent tags of trending and new series'),
    trending: z.array(seriesSummarySchema),
    newReleases: z.array(seriesSummarySchema),
    continueWatching: feedItemSchema.nullable(),
  })
  .meta({ id: 'Discovery' });
export type Discovery = z.infer<typeof discoverySchema>;
