import { z } from 'zod';
import { creditRole } from '../../db/schema/index.ts';
import { createTextSchema, idSchema } from '../../http/field-schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { normalizeName } from '../../text.ts';
import { episodeReferenceSchema, episodeSchema } from '../episodes/schemas.ts';
import { imageKeySchema } from '../media/image-references.ts';
import { profileReferenceSchema, profileSummarySchema } from '../profiles/schemas.ts';
import { seriesSummarySchema } from './series-summary-schema.ts';

const creditRoleSchema = z.enum(creditRole.enumValues).meta({ id: 'CreditRole' });

const creditSchema = z
  .object({
    id: idSchema,
    role: creditRoleSchema,
    creator: profileSummarySchema.nullable(),
    freeName: z.string().nullable(),
  })
  .meta({ id: 'Credit' });
export type Credit = z.infer<typeof creditSchema>;

export const seriesSchema = seriesSummarySchema
  .extend({
    synopsis: z.string(),
    hasCover: z.boolean().describe('Whether `cover` is an uploaded cover'),
    credits: z.array(creditSchema),
    canEdit: z.boolean(),
    isOwner: z.boolean(),
    resumeEpisode: episodeReferenceSchema
      .extend({
        isStarted: z.boolean().describe('Whether the viewer is partway through the series'),
      })
      .nullable()
      .describe('The last watched episode if unfinished, else the next one, else the first'),
  })
  .meta({ id: 'Series' });
export type Series = z.infer<typeof seriesSchema>;

export const seriesPageSchema = createPageSchema(seriesSummarySchema);

export const studioSeriesSchema = seriesSummarySchema
  .extend({
    totalEpisodeCount: z.int().describe('Counts episodes of every status'),
    pendingEpisode: episodeSchema
      .pick({ id: true, number: true, status: true, scheduledAt: true, moderationState: true })
      .nullable()
      .describe('The first of: moderated, failed, uploading, processing, scheduled, ready'),
  })
  .meta({ id: 'StudioSeries' });
export type StudioSeries = z.infer<typeof studioSeriesSchema>;

const tagSchema = createTextSchema(LIMITS.tag, (tag) => normalizeName(tag).replace(/^[# ]+/, ''));

const creditInputSchema = z
  .object({
    role: creditRoleSchema,
    creatorId: idSchema.nullish(),
    freeName: createTextSchema(LIMITS.creditName).nullish(),
  })
  .refine(
    ({ creatorId, freeName }) => Boolean(creatorId) !== Boolean(freeName),
    'must have exactly one of creatorId and freeName',
  )
  .meta({ id: 'CreditInput' });
export type CreditInput = z.infer<typeof creditInputSchema>;

export const seriesInputSchema = z
  .object({
    title: createTextSchema(LIMITS.title),
    synopsis: createTextSchema(LIMITS.synopsis),
    tags: z
      .array(tagSchema)
      .overwrite((tags) => [...new Set(tags)])
      .max(LIMITS.tagCount.max),
    coverKey: imageKeySchema,
    owner: profileReferenceSchema
      .optional()
      .describe("The caller, or one of the caller's productions"),
    credits: z.array(creditInputSchema).max(LIMITS.creditCount.max).optional(),
  })
  .meta({ id: 'SeriesInput' });
export type SeriesInput = z.infer<typeof seriesInputSchema>;
