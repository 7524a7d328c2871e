import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { MEDIA_KEY_PATTERN, parseMediaKey } from '../../adapters/media-storage.ts';
import type { Transaction } from '../../db/client.ts';
import type { StoredImage } from '../../db/schema/columns.ts';
import { unclaimedImages } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { deleteMediaJob } from './jobs.ts';

/** An `imageKey` from POST /images. Null removes the image, and omitting the field keeps it. */
export const imageKeySchema = z.string().regex(MEDIA_KEY_PATTERN).nullish();

interface ImageReplacement {
  userId: string;
  currentImage: StoredImage | null;
  imageKey: z.infer<typeof imageKeySchema>;
}

export async function deleteImage(
  { jobQueue }: Dependencies,
  transaction: Transaction,
  image: StoredImage | null,
): Promise<void> {
  if (!image) return;
  await jobQueue.enqueueJob(transaction, deleteMediaJob, {
    groupIds: [parseMediaKey(image.key).groupId],
  });
}

/** Returns the new value of an avatar or cover column, and deletes the files that it replaces. */
export async function replaceImage(
  dependencies: Dependencies,
  transaction: Transaction,
  { userId, currentImage, imageKey }: ImageReplacement,
): Promise<StoredImage | null> {
  if (imageKey === undefined || imageKey === currentImage?.key) return currentImage;
  await deleteImage(dependencies, transaction, currentImage);
  if (imageKey === null) return null;

  const [claimedRow] = await transaction
    .delete(unclaimedImages)
    .where(and(eq(unclaimedImages.key, imageKey), eq(unclaimedImages.uploaderId, userId)))
    .returning();
  if (!claimedRow)
    throw new HttpError('image_expired', `imageKey ${imageKey} is unknown, expired or in use`);
  return claimedRow.image;
}
