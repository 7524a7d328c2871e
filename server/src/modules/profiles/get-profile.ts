import { and, eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client.ts';
import { cachePreparedQuery } from '../../db/queries.ts';
import {
  blocks,
  creatorProfiles,
  favorites,
  follows,
  likes,
  productions,
  series,
} from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { serializeImage } from '../media/media-urls.ts';
import { hasReaction } from '../reactions/has-reaction.ts';
import { isSeriesPublic } from '../series/series-access.ts';
import type { Profile, ProfileReference } from './schemas.ts';

function selectProfile(
  db: Database,
  table: typeof creatorProfiles | typeof productions,
  idColumn: PgColumn,
) {
  const viewerId = sql.placeholder('viewerId');
  return db
    .select({
      name: table.name,
      bio: table.bio,
      avatar: table.avatar,
      followerCount: table.followerCount,
      likeCount: table.likeCount,
      favoriteCount: table.favoriteCount,
      seriesCount: db.$count(series, and(eq(series.ownerId, idColumn), isSeriesPublic)),
      isFollowed: hasReaction(follows, viewerId, idColumn),
      isLiked: hasReaction(likes, viewerId, idColumn),
      isFavorited: hasReaction(favorites, viewerId, idColumn),
      isBlocked: hasReaction(blocks, viewerId, idColumn),
    })
    .from(table)
    .where(eq(idColumn, sql.placeholder('id')));
}

const getProfileQueries = cachePreparedQuery((db) => ({
  creator: selectProfile(db, creatorProfiles, creatorProfiles.userId).prepare(
    'get_creator_profile',
  ),
  production: selectProfile(db, productions, productions.id).prepare('get_production_profile'),
}));

export async function getProfile(
  { db, config }: Dependencies,
  viewerId: string | null,
  { type, id }: ProfileReference,
): Promise<Profile> {
  const [row] = await getProfileQueries(db)[type].execute({ viewerId, id });
  if (!row) throw createNotFoundError('Profile', id);
  return { ...row, type, id, avatar: serializeImage(config, row.avatar) };
}
