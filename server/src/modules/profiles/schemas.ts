import { z } from 'zod';
import { profileType } from '../../db/schema/index.ts';
import { idSchema } from '../../http/field-schemas.ts';
import { imageSchema } from '../media/schemas.ts';

export const profileTypeSchema = z.enum(profileType.enumValues).meta({ id: 'ProfileType' });

/** A creator or a production, as shown in a row or as the owner of a series. */
export const profileSummarySchema = z
  .object({
    type: profileTypeSchema,
    id: idSchema,
    name: z.string(),
    avatar: imageSchema.nullable(),
    followerCount: z.int(),
    isFollowed: z.boolean(),
  })
  .meta({ id: 'ProfileSummary' });
export type ProfileSummary = z.infer<typeof profileSummarySchema>;

export const profileReferenceSchema = z.object({ type: profileTypeSchema, id: idSchema });
export type ProfileReference = z.infer<typeof profileReferenceSchema>;

export const profileSchema = profileSummarySchema
  .extend({
    bio: z.string(),
    likeCount: z.int(),
    favoriteCount: z.int(),
    seriesCount: z.int().describe('Counts public series only'),
    isLiked: z.boolean(),
    isFavorited: z.boolean(),
    isBlocked: z.boolean(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;
