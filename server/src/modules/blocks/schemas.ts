import { z } from 'zod';
import { idSchema } from '../../http/field-schemas.ts';
import { profileTypeSchema } from '../profiles/schemas.ts';

export const blockTargetSchema = z.object({ targetType: profileTypeSchema, targetId: idSchema });
export type BlockTarget = z.infer<typeof blockTargetSchema>;
