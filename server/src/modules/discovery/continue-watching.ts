import { sql } from 'drizzle-orm';
import { executePrepared } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadFeedItems } from '../episodes/load-episodes.ts';
import type { FeedItem } from '../episodes/schemas.ts';
import { selectResumeNumber } from '../series/get-series.ts';
import { isSeriesListed } from '../series/series-access.ts';

const HISTORY_ENTRY_COUNT = 50;

/** The unfinished or next episode of the most recently watched series that has one. */
export async function findEpisodeToContinue(
  dependencies: Dependencies,
  userId: string,
): Promise<FeedItem | null> {
  const query = sql`
    select resumed.id
    from (
      select series_id, watched_at from watch_history where user_id = ${userId}
      order by watched_at desc limit ${HISTORY_ENTRY_COUNT}) recent
    join series on series.id = recent.series_id and ${isSeriesListed(userId)}
    cross join lateral (
      select id from episodes
      where series_id = series.id and is_public and number >= ${selectResumeNumber(userId)}
      order by number limit 1) resumed
    order by recent.watched_at desc limit 1`;
  const { rows } = await executePrepared<{ id: string }>(dependencies.db, query);
  const [item] = await loadFeedItems(
    dependencies,
    userId,
    rows.map(({ id }) => id),
  );
  return item ?? null;
}
