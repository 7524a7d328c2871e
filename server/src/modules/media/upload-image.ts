import { randomUUID } from 'node:crypto';
import { unclaimedImages } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { decodeImage } from './decode-image.ts';
import { serializeImage } from './media-urls.ts';
import type { ImageKind, UploadedImage } from './schemas.ts';
import { CARD_THUMBNAIL_WIDTH, PIXELS_PER_POINT, storeImage } from './store-image.ts';

export const MAX_IMAGE_BYTES = 15 * 1024 * 1024;

/** The largest sizes at which the app shows each kind. */
const SIZES_BY_KIND = {
  avatar: {
    maxDimensions: { width: 96 * PIXELS_PER_POINT, height: 96 * PIXELS_PER_POINT },
    thumbnailWidth: 48 * PIXELS_PER_POINT,
  },
  cover: {
    maxDimensions: { width: 430 * PIXELS_PER_POINT, height: 645 * PIXELS_PER_POINT },
    thumbnailWidth: CARD_THUMBNAIL_WIDTH,
  },
};

/** Stores an image that the uploader can then set as an avatar or a cover. */
export async function uploadImage(
  { db, storage, config }: Dependencies,
  uploaderId: string,
  kind: ImageKind,
  content: Buffer,
): Promise<UploadedImage> {
  const { maxDimensions, thumbnailWidth } = SIZES_BY_KIND[kind];
  const bitmap = await decodeImage(content, maxDimensions);
  const target = { groupId: randomUUID(), baseName: kind, thumbnailWidth };
  const image = await storeImage(storage, bitmap, target);
  await db.insert(unclaimedImages).values({ key: image.key, uploaderId, image });
  return { imageKey: image.key, image: serializeImage(config, image) };
}
