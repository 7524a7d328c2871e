import { z } from 'zod';

export const imageSchema = z
  .object({ url: z.string(), thumbnailUrl: z.string(), blurhash: z.string() })
  .meta({ id: 'Image' });
export type Image = z.infer<typeof imageSchema>;
