import { eq, sql } from 'drizzle-orm';
import {
  cachePreparedQuery,
  idsParameter,
  orderByIds,
  viewerIdParameter,
} from '../../db/queries.ts';
import type { StoredImage } from '../../db/schema/columns.ts';
import { creatorProfiles, favorites, follows, productions, series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { serializeImage } from '../media/media-urls.ts';
import { hasReaction } from '../reactions/has-reaction.ts';
import type { SeriesSummary } from './series-summary-schema.ts';

const getSeriesQuery = cachePreparedQuery((db) =>
  db
    .select({
      id: series.id,
      title: series.title,
      tags: series.tags,
      status: series.status,
      cover: sql<StoredImage | null>`coalesce(${series.cover}, ${series.firstPoster})`,
      owner: {
        type: series.ownerType,
        id: series.ownerId,
        name: sql<string>`coalesce(${creatorProfiles.name}, ${productions.name})`,
        avatar: sql<StoredImage | null>`coalesce(${creatorProfiles.avatar}, ${productions.avatar})`,
        followerCount: sql<number>`coalesce(${creatorProfiles.followerCount}, ${productions.followerCount})`,
        isFollowed: hasReaction(follows, viewerIdParameter, series.ownerId),
      },
      episodeCount: series.episodeCount,
      totalDurationSec: series.totalDurationSec,
      likeCount: series.likeCount,
      favoriteCount: series.favoriteCount,
      isFavorited: hasReaction(favorites, viewerIdParameter, series.id),
      isFollowed: hasReaction(follows, viewerIdParameter, series.id),
    })
    .from(series)
    .leftJoin(creatorProfiles, eq(creatorProfiles.userId, series.ownerCreatorId))
    .leftJoin(productions, eq(productions.id, series.ownerProductionId))
    .where(sql`${series.id} = any(${idsParameter})`)
    .prepare('load_series_summaries'),
);

/** Returns series in the order of `ids`. The query that selected `ids` has checked access. */
export async function loadSeriesSummaries(
  { db, config }: Dependencies,
  viewerId: string | null,
  ids: string[],
): Promise<SeriesSummary[]> {
  if (ids.length === 0) return [];
  const rows = await getSeriesQuery(db).execute({ viewerId, ids });
  return orderByIds(rows, ids).map((row) => ({
    ...row,
    cover: serializeImage(config, row.cover),
    owner: { ...row.owner, avatar: serializeImage(config, row.owner.avatar) },
  }));
}
