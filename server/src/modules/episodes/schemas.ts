import { z } from 'zod';
import { episodeStatus, episodeVisibility, moderationState } from '../../db/schema/index.ts';
import { createTextSchema, idSchema, timestampSchema } from '../../http/field-schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { imageSchema } from '../media/schemas.ts';
import { seriesSummarySchema } from '../series/series-summary-schema.ts';
import { failureReasonSchema } from '../uploads/failure-reason-schema.ts';

/** A later date has no ISO 8601 form that PostgreSQL accepts. */
const MAX_SCHEDULED_AT = new Date('9999-12-31T23:59:59.999Z');

export const episodeParamsSchema = z.object({ episodeId: idSchema });

const visibilitySchema = z.enum(episodeVisibility.enumValues);

export const episodeReferenceSchema = z
  .object({ id: idSchema, number: z.int() })
  .meta({ id: 'EpisodeReference' });

export const episodeSchema = z
  .object({
    id: idSchema,
    seriesId: idSchema,
    number: z.int(),
    title: z.string(),
    status: z.enum(episodeStatus.enumValues),
    visibility: visibilitySchema,
    moderationState: z.enum(moderationState.enumValues),
    failureReason: failureReasonSchema.nullable(),
    videoUrl: z.string().nullable(),
    dataSaverVideoUrl: z.string().nullable(),
    poster: imageSchema.nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    durationSec: z.int().nullable(),
    subtitleLanguages: z.array(z.string()),
    likeCount: z.int(),
    isLiked: z.boolean(),
    progress: z.object({ positionSec: z.int(), isCompleted: z.boolean() }).nullable(),
    nextEpisode: episodeReferenceSchema.nullable(),
    startEpisode: episodeReferenceSchema
      .nullable()
      .describe(
        'The first episode, if this is a later one and the viewer has not started the series',
      ),
    scheduledAt: timestampSchema.nullable(),
    publishedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Episode' });
export type Episode = z.infer<typeof episodeSchema>;

export const feedItemSchema = episodeSchema
  .extend({ series: seriesSummarySchema })
  .meta({ id: 'FeedItem' });
export type FeedItem = z.infer<typeof feedItemSchema>;

export const studioEpisodePageSchema = createPageSchema(episodeSchema)
  .extend({ nextNumber: z.int().describe('The suggested number for a new episode') })
  .meta({ id: 'StudioEpisodePage' });
export type StudioEpisodePage = z.infer<typeof studioEpisodePageSchema>;

export const episodeNumberSchema = z
  .int()
  .min(LIMITS.episodeNumber.min)
  .max(LIMITS.episodeNumber.max);

export const episodeInputSchema = z
  .object({
    number: episodeNumberSchema,
    title: createTextSchema(LIMITS.title),
    visibility: visibilitySchema,
  })
  .partial()
  .meta({ id: 'EpisodeInput' });
export type EpisodeInput = z.infer<typeof episodeInputSchema>;

export const scheduleInputSchema = z.object({
  scheduledAt: z.iso
    .datetime({ offset: true })
    .transform((text) => new Date(text))
    .pipe(z.date().max(MAX_SCHEDULED_AT)),
});
