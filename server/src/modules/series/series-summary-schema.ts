import { z } from 'zod';
import { seriesStatus } from '../../db/schema/index.ts';
import { idSchema } from '../../http/field-schemas.ts';
import { imageSchema } from '../media/schemas.ts';
import { profileSummarySchema } from '../profiles/schemas.ts';

export const seriesParamsSchema = z.object({ seriesId: idSchema });

/** The counts and the duration cover public episodes only. */
export const seriesSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    tags: z.array(z.string()),
    status: z.enum(seriesStatus.enumValues),
    cover: imageSchema.nullable().describe('The uploaded cover, or else the first public poster'),
    owner: profileSummarySchema,
    episodeCount: z.int(),
    totalDurationSec: z.int(),
    likeCount: z.int(),
    favoriteCount: z.int(),
    isFavorited: z.boolean(),
    isFollowed: z.boolean(),
  })
  .meta({ id: 'SeriesSummary' });
export type SeriesSummary = z.infer<typeof seriesSummarySchema>;
