import { z } from 'zod';
import { createTextSchema } from '../../http/field-schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { profileSummarySchema } from '../profiles/schemas.ts';
import { seriesSummarySchema } from '../series/series-summary-schema.ts';

export const searchQuerySchema = pageQuerySchema.extend({
  type: z.enum(['series', 'creators', 'productions']).default('series'),
  q: createTextSchema(LIMITS.searchQuery),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchResultSchema = z
  .union([seriesSummarySchema, profileSummarySchema])
  .meta({ id: 'SearchResult' });
export type SearchResult = z.infer<typeof searchResultSchema>;
