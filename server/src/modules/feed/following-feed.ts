import { and, desc, eq, sql } from 'drizzle-orm';
import { episodes, series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTimeKeyset, type Page } from '../../http/pagination.ts';
import { loadFeedItems } from '../episodes/load-episodes.ts';
import type { FeedItem } from '../episodes/schemas.ts';
import { isSeriesListed } from '../series/series-access.ts';
import { FEED_PAGE_SIZE } from './schemas.ts';

export async function getFollowingPage(
  dependencies: Dependencies,
  viewerId: string,
  cursor: string | undefined,
): Promise<Page<FeedItem>> {
  const { db } = dependencies;
  const columns = { time: episodes.publishedAt, id: episodes.id };
  const keyset = createTimeKeyset(columns, cursor, { pageSize: FEED_PAGE_SIZE });
  const isFollowed = sql`${series.id} in (
    select target_id from follows where user_id = ${viewerId} and target_type = 'series'
    union all
    select owned.id from follows join series owned on owned.owner_id = follows.target_id
    where user_id = ${viewerId})`;
  const newest = db
    .select(columns)
    .from(episodes)
    .where(and(eq(episodes.seriesId, series.id), sql`${episodes.isPublic}`, keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit)
    .as('newest');
  const rows = await db
    .select({ time: newest.time, id: newest.id })
    .from(series)
    .crossJoinLateral(newest)
    .where(and(isFollowed, isSeriesListed(viewerId)))
    .orderBy(desc(newest.time), desc(newest.id))
    .limit(keyset.limit);

  const { items, nextCursor } = keyset.createPage(rows);
  const ids = items.map(({ id }) => id);
  return { items: await loadFeedItems(dependencies, viewerId, ids), nextCursor };
}
