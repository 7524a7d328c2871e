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
