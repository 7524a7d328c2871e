import type { Config } from '../../config.ts';
import type { StoredImage } from '../../db/schema/columns.ts';
import { areHmacsEqual, computeHmac } from '../../signing.ts';
import { MINUTE_MS } from '../../time.ts';
import type { Image } from './schemas.ts';

/** A signed URL stays the same within one window, for caches, and expires one window later. */
const SIGNATURE_WINDOW_MS = 15 * MINUTE_MS;

export type MediaAccess = 'public' | 'signed';

function signMediaKey(config: Config, key: string, expiresAtMs: number): string {
  return computeHmac(config, 'media-url', `${key}:${expiresAtMs}`);
}

export function createMediaUrl(config: Config, key: string, access: MediaAccess): string {
  const url = `${config.PUBLIC_URL}/media/${key}`;
  if (access === 'public') return url;
  const expiresAtMs = (Math.floor(Date.now() / SIGNATURE_WINDOW_MS) + 2) * SIGNATURE_WINDOW_MS;
  return `${url}?expires=${expiresAtMs}&signature=${signMediaKey(config, key, expiresAtMs)}`;
}

export function isMediaSignatureValid(
  config: Config,
  key: string,
  expiresAtMs: number,
  signature: string,
): boolean {
  return (
    expiresAtMs > Date.now() && areHmacsEqual(signMediaKey(config, key, expiresAtMs), signature)
  );
}

export function serializeImage(config: Config, image: StoredImage): Image;
export function serializeImage(
  config: Config,
  image: StoredImage | null,
  access?: MediaAccess,
): Image | null;
export function serializeImage(
  config: Config,
  image: StoredImage | null,
  access: MediaAccess = 'public',
): Image | null {
  if (!image) return null;
  return {
    url: createMediaUrl(config, image.key, access),
    thumbnailUrl: createMediaUrl(config, image.thumbnailKey, access),
    blurhash: image.blurhash,
  };
}
