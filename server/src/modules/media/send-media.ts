import type { Response } from 'express';
import type { MediaStorage } from '../../adapters/media-storage.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { MediaGrant } from './authorize-media.ts';

/** A key's content never changes, but caches must soon drop an episode that is no longer public. */
const CACHE_CONTROL_BY_GRANT: Record<MediaGrant, string> = {
  avatarOrCover: 'public, max-age=86400, immutable',
  publicEpisode: 'public, max-age=300',
  signature: 'private, max-age=300',
};
/** Much shorter than the lifetime of the URL that the redirect names. */
const REDIRECT_CACHE_CONTROL = 'private, max-age=60';

type SendFileError = NodeJS.ErrnoException & { status?: number };

export async function sendMedia(
  storage: MediaStorage,
  response: Response,
  key: string,
  grant: MediaGrant,
): Promise<void> {
  const location = await storage.locateObject(key);
  if ('url' in location) {
    return response.set('Cache-Control', REDIRECT_CACHE_CONTROL).redirect(location.url);
  }

  const headers = { 'Cache-Control': CACHE_CONTROL_BY_GRANT[grant] };
  const error = await new Promise<SendFileError | undefined>((resolve) =>
    // `dotfiles` applies to the whole path, which includes MEDIA_DIRECTORY.
    response.sendFile(location.filePath, { headers, dotfiles: 'allow' }, resolve),
  );
  // Players abort a request on every seek and swipe.
  if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') return;
  if (error.status === 404) throw createNotFoundError('Media', key);
  if (error.status !== 412 && error.status !== 416) throw error;
  response.status(error.status).set('Cache-Control', 'no-store').end();
}
