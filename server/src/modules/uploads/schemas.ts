import { z } from 'zod';
import { idSchema } from '../../http/field-schemas.ts';

export const uploadDeclarationSchema = z.object({
  sizeBytes: z.int().positive(),
  durationSec: z.number().nonnegative().optional(),
});
export type UploadDeclaration = z.infer<typeof uploadDeclarationSchema>;

export const startedUploadSchema = z.object({ uploadId: idSchema }).meta({ id: 'StartedUpload' });

export const chunkHeadersSchema = z.object({
  'upload-id': idSchema,
  'upload-offset': z.coerce.number().int().nonnegative(),
});
