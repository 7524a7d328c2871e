import { z } from 'zod';
import { idSchema } from '../../http/field-schemas.ts';

/** Excludes offsets such as UTC+9, which PostgreSQL would read with the opposite sign. */
const TIME_ZONE_PATTERN = /^([A-Za-z_/-]{1,64}|Etc\/GMT[+-]\d{1,2})$/;

export const timeZoneQuerySchema = z.object({
  timeZone: z.string().regex(TIME_ZONE_PATTERN, 'must be an IANA time zone').default('UTC'),
});

const completionRateSchema = z
  .number()
  .nullable()
  .describe('The share of views that were completed, from 0 to 1. Null without views');

export const studioAnalyticsSchema = z
  .object({
    viewCount: z.int(),
    completionRate: completionRateSchema,
    newFollowerCount: z.int(),
    days: z.array(z.object({ date: z.iso.date(), viewCount: z.int(), hasRelease: z.boolean() })),
  })
  .meta({
    id: 'StudioAnalytics',
    description: 'Public episodes in the last 28 days, ending today',
  });
export type StudioAnalytics = z.infer<typeof studioAnalyticsSchema>;

const episodeAnalyticsSchema = z
  .object({
    id: idSchema,
    number: z.int(),
    title: z.string(),
    viewCount: z.int(),
    completionRate: completionRateSchema,
    likeCount: z.int(),
    continuationRate: z
      .number()
      .nullable()
      .describe('The share of viewers who then viewed the next episode. Null without either'),
  })
  .meta({ id: 'EpisodeAnalytics', description: 'Views and likes of the last 28 days' });
export type EpisodeAnalytics = z.infer<typeof episodeAnalyticsSchema>;

export const seriesAnalyticsSchema = studioAnalyticsSchema
  .extend({ episodes: z.array(episodeAnalyticsSchema) })
  .meta({ id: 'SeriesAnalytics' });
export type SeriesAnalytics = z.infer<typeof seriesAnalyticsSchema>;
