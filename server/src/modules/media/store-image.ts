import { encode as encodeBlurhash } from 'blurhash';
import sharp, { type Sharp } from 'sharp';
import { createMediaKey, type MediaStorage } from '../../adapters/media-storage.ts';
import type { StoredImage } from '../../db/schema/columns.ts';

export const PIXELS_PER_POINT = 3;
export const CARD_THUMBNAIL_WIDTH = 170 * PIXELS_PER_POINT;
const JPEG_QUALITY = 82;
const BLURHASH_SAMPLE_SIZE = 24;
const BLURHASH_COMPONENT_COUNT = 4;

/** Uncompressed sRGB, three bytes to a pixel. */
export interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

interface ImageTarget {
  groupId: string;
  baseName: string;
  thumbnailWidth: number;
}

export function openBitmap({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

async function computeBlurhash(bitmap: Bitmap): Promise<string> {
  const sample = await openBitmap(bitmap)
    .resize(BLURHASH_SAMPLE_SIZE, BLURHASH_SAMPLE_SIZE, { fit: 'fill' })
    .ensureAlpha()
    .toBuffer();
  return encodeBlurhash(
    new Uint8ClampedArray(sample),
    BLURHASH_SAMPLE_SIZE,
    BLURHASH_SAMPLE_SIZE,
    BLURHASH_COMPONENT_COUNT,
    BLURHASH_COMPONENT_COUNT,
  );
}

/** Stores `<baseName>.jpg` and `<baseName>-thumbnail.jpg`. */
export async function storeImage(
  storage: MediaStorage,
  bitmap: Bitmap,
  { groupId, baseName, thumbnailWidth }: ImageTarget,
): Promise<StoredImage> {
  async function storeJpeg(fileName: string, width: number): Promise<string> {
    const key = createMediaKey(groupId, fileName);
    const image = openBitmap(bitmap).resize({ width, withoutEnlargement: true });
    await storage.writeObject(key, await image.jpeg({ quality: JPEG_QUALITY }).toBuffer());
    return key;
  }

  return {
    key: await storeJpeg(`${baseName}.jpg`, bitmap.width),
    thumbnailKey: await storeJpeg(`${baseName}-thumbnail.jpg`, thumbnailWidth),
    blurhash: await computeBlurhash(bitmap),
  };
}
