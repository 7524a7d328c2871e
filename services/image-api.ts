import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { UploadedImage } from '@/types/api';
import { api, createBinaryBodyOptions, getBody } from './api-client';
import { ApiError } from './api-error';

/** At least the sizes that the server stores, and far below its byte and pixel limits. */
const MAX_EDGE_PIXELS = { avatar: 1024, cover: 2048 };
const JPEG_QUALITY = 0.9;

export type ImageKind = keyof typeof MAX_EDGE_PIXELS;

async function downscaleImage(asset: ImagePickerAsset, maxEdge: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > maxEdge) {
    context.resize(asset.width > asset.height ? { width: maxEdge } : { height: maxEdge });
  }
  const image = await context.renderAsync();
  const { base64 = '' } = await image.saveAsync({
    // Android's JPEG encoder turns transparent pixels black.
    format: asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export async function uploadImage(
  kind: ImageKind,
  asset: ImagePickerAsset,
): Promise<UploadedImage> {
  const bytes = await downscaleImage(asset, MAX_EDGE_PIXELS[kind]).catch((error: unknown) => {
    throw new ApiError('image_invalid', `Cannot decode ${asset.uri}: ${String(error)}`);
  });
  return api
    .POST('/images', { params: { query: { kind } }, ...createBinaryBodyOptions(bytes) })
    .then(getBody);
}
