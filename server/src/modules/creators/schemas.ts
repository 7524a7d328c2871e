import { z } from 'zod';
import { idSchema } from '../../http/field-schemas.ts';
import { profileInputSchema } from '../profiles/profile-input.ts';

export const creatorReferenceSchema = z.object({ creatorId: idSchema });

export const creatorRegistrationSchema = profileInputSchema.extend({
  acceptsTerms: z.literal(true),
});
