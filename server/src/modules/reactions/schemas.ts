import { z } from 'zod';
import type { targetType } from '../../db/schema/index.ts';

export type TargetType = (typeof targetType.enumValues)[number];

export interface Target {
  targetType: TargetType;
  targetId: string;
}

export const reactionStateSchema = z
  .object({ isActive: z.boolean(), count: z.int().describe('0 for a target that is not public') })
  .meta({ id: 'ReactionState' });
export type ReactionState = z.infer<typeof reactionStateSchema>;
