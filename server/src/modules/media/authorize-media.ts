import { and, eq, sql } from 'drizzle-orm';
import { getContentType, MEDIA_KEY_PATTERN, parseMediaKey } from '../../adapters/media-storage.ts';
import { cachePreparedQuery } from '../../db/queries.ts';
import { episodes } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { isMediaSignatureValid } from './media-urls.ts';
import { IMAGE_KINDS, type MediaQuery } from './schemas.ts';

export type MediaGrant = 'avatarOrCover' | 'publicEpisode' | 'signature';

const getPublicEpisodeQuery = cachePreparedQuery((db) =>
  db
    .select({ id: episodes.id })
    .from(episodes)
    .where(and(eq(episodes.id, sql.placeholder('episodeId')), episodes.isPublic.getSQL()))
    .prepare('find_public_episode_of_media'),
);

/** Returns the reason why the object may be served, and throws 404 if there is none. */
export async function authorizeMedia(
  { db, config }: Dependencies,
  key: string,
  { expires = 0, signature = '' }: MediaQuery,
): Promise<MediaGrant> {
  if (!MEDIA_KEY_PATTERN.test(key) || !getContentType(key)) throw createNotFoundError('Media', key);

  const { groupId, fileName } = parseMediaKey(key);
  if (IMAGE_KINDS.some((kind) => fileName.startsWith(kind))) return 'avatarOrCover';
  if (isMediaSignatureValid(config, key, expires, signature)) return 'signature';

  const [episode] = await getPublicEpisodeQuery(db).execute({ episodeId: groupId });
  if (!episode) throw createNotFoundError('Media', key);
  return 'publicEpisode';
}
