import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { cachePreparedQuery } from '../../db/queries.ts';
import { episodes, series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTimeKeyset, type Page } from '../../http/pagination.ts';
import { loadFeedItems } from '../episodes/load-episodes.ts';
import type { FeedItem } from '../episodes/schemas.ts';
import { isSeriesListed } from '../series/series-access.ts';
import { FEED_PAGE_SIZE } from './schemas.ts';

const keysetColumns = { time: episodes.publishedAt, id: episodes.id };

function createKeyset(cursor?: string) {
  return createTimeKeyset(keysetColumns, cursor, { pageSize: FEED_PAGE_SIZE });
}

/** Merges one page of each followed series, so a long series costs no more than a short one. */
function buildPageQuery(db: Database, keyset: ReturnType<typeof createKeyset>) {
  const viewerId = sql.placeholder('viewerId');
  const followedIds = sql`array(select target_id from follows where user_id = ${viewerId})`;
  const isFollowed = sql`(${series.id} = any(${followedIds}) or ${series.ownerId} = any(${followedIds}))`;
  const newest = db
    .select(keysetColumns)
    .from(episodes)
    .where(and(eq(episodes.seriesId, series.id), sql`${episodes.isPublic}`, keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit)
    .as('newest');
  return db
    .select({ time: newest.time, id: newest.id })
    .from(series)
    .crossJoinLateral(newest)
    .where(and(isFollowed, isSeriesListed(viewerId)))
    .orderBy(desc(newest.time), desc(newest.id))
    .limit(keyset.limit);
}

const getFirstPageQuery = cachePreparedQuery((db) =>
  buildPageQuery(db, createKeyset()).prepare('find_followed_episodes'),
);

export async function getFollowingPage(
  dependencies: Dependencies,
  viewerId: string,
  cursor: string | undefined,
): Promise<Page<FeedItem>> {
  const { db } = dependencies;
  const keyset = createKeyset(cursor);
  const query = cursor
    ? buildPageQuery(db, keyset).prepare('find_older_followed_episodes')
    : getFirstPageQuery(db);
  const { items, nextCursor } = keyset.createPage(await query.execute({ viewerId }));
  const ids = items.map(({ id }) => id);
  return { items: await loadFeedItems(dependencies, viewerId, ids), nextCursor };
}
