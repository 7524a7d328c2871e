import { z } from 'zod';

export const imageSchema = z
  .object({ url: z.string(), thumbnailUrl: z.string(), blurhash: z.string() })
  .meta({ id: 'Image' });
export type Image = z.infer<typeof imageSchema>;

export const IMAGE_KINDS = ['avatar', 'cover'] as const;
export type ImageKind = (typeof IMAGE_KINDS)[number];

export const imageQuerySchema = z.object({ kind: z.enum(IMAGE_KINDS).default('cover') });

export const uploadedImageSchema = z
  .object({ imageKey: z.string(), image: imageSchema })
  .meta({ id: 'UploadedImage' });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;

export const mediaParamsSchema = z.object({ key: z.string() });

export const mediaQuerySchema = z.object({
  expires: z.coerce.number().optional(),
  signature: z.string().optional(),
});
export type MediaQuery = z.infer<typeof mediaQuerySchema>;
