import sharp, { type Metadata } from 'sharp';
import { HttpError } from '../../http/errors.ts';
import { fitDimensions, type Dimensions } from './dimensions.ts';
import type { Bitmap } from './store-image.ts';

/** Admits the photos of a 50-megapixel camera, which are up to 8192 × 6144. */
const MAX_PIXEL_COUNT = 51_000_000;
/** sharp reports AVIF as `heif`. */
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
/** The file type box and major brand of HEIC, for which sharp has no decoder. */
const HEIC_SIGNATURE_PATTERN = /^.{4}ftyphe[iv][cmsx]/s;
const SIGNATURE_BYTES = 12;

function throwInvalidImageError(): never {
  throw new HttpError(
    'image_invalid',
    'The body must be a complete JPEG, PNG, WebP, GIF or AVIF file',
  );
}

function validateMetadata({ format, width, height }: Metadata): void {
  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidImageError();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new HttpError(
      'image_too_many_pixels',
      `The image must have at most ${MAX_PIXEL_COUNT} pixels, got ${width} × ${height}`,
    );
  }
}

/** Returns the image upright, cropped to the aspect ratio of `maxDimensions`, and never enlarged. */
export async function decodeImage(content: Buffer, maxDimensions: Dimensions): Promise<Bitmap> {
  if (content.length === 0) throwInvalidImageError();
  if (HEIC_SIGNATURE_PATTERN.test(content.toString('latin1', 0, SIGNATURE_BYTES))) {
    throw new HttpError('image_heic', 'HEIC is not supported. Convert the image to JPEG or PNG');
  }

  // sharp's own pixel limit would fail like a corrupt file, so validateMetadata applies the limit.
  const image = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const metadata = await image.metadata().catch(throwInvalidImageError);
  validateMetadata(metadata);

  const dimensions = fitDimensions(maxDimensions, metadata.autoOrient);
  const pixels = await image
    .resize({ ...dimensions, fit: 'cover' })
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer()
    .catch(throwInvalidImageError);
  return { pixels, ...dimensions };
}
