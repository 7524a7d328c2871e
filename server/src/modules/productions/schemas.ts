import { z } from 'zod';
import { membershipStatus } from '../../db/schema/index.ts';
import { idSchema } from '../../http/field-schemas.ts';
import { profileSchema, profileSummarySchema } from '../profiles/schemas.ts';

export const productionParamsSchema = z.object({ productionId: idSchema });

export const memberParamsSchema = productionParamsSchema.extend({ creatorId: idSchema });

const membershipStatusSchema = z.enum(membershipStatus.enumValues).meta({ id: 'MembershipStatus' });
export type MembershipStatus = z.infer<typeof membershipStatusSchema>;

const pendingCreatorsSchema = z
  .array(profileSummarySchema)
  .describe('Empty unless the caller owns the production');

export const productionSchema = profileSchema
  .extend({
    ownerId: idSchema,
    members: z.array(profileSummarySchema).describe('Active members, longest-standing first'),
    membershipStatus: membershipStatusSchema.nullable().describe("The caller's membership"),
    invitedCreators: pendingCreatorsSchema,
    requestingCreators: pendingCreatorsSchema,
  })
  .meta({ id: 'Production' });
export type Production = z.infer<typeof productionSchema>;

export const membershipSchema = z
  .object({
    production: profileSummarySchema,
    status: membershipStatusSchema,
    isOwner: z.boolean(),
    requestCount: z.int().describe('Open join requests; 0 unless the caller owns the production'),
  })
  .meta({ id: 'Membership' });
export type Membership = z.infer<typeof membershipSchema>;
