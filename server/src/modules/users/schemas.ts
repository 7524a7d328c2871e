import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/field-schemas.ts';
import { LIMITS } from '../../limits.ts';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string().nullable(),
    isCreator: z.boolean(),
    isModerator: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z.object({ displayName: createTextSchema(LIMITS.name) });
