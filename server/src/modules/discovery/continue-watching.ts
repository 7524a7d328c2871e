import { sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { loadFeedItems } from '../episodes/load-episodes.ts';
import type { FeedItem } from '../episodes/schemas.ts';
import { isSeriesListed } from '../series/series-access.ts';

const HISTORY_ENTRY_COUNT = 50;

/** The unfinished or next episode of the most recently watched series that has one. */
export async function findEpisodeToContinue(
  dependencies: Dependencies,
  userId: string,
): Promise<FeedItem | null> {
  const { rows } = await dependencies.db.execute<{ id: string }>(sql`
    with recent_history as (
      select * from watch_history where user_id = ${userId}
      order by watched_at desc limit ${HISTORY_ENTRY_COUNT}),
    last_watched as (
      select distinct on (series_id) * from recent_history order by series_id, watched_at desc)
    select unfinished.id
    from last_watched
    join episodes watched on watched.id = last_watched.episode_id
    join series on series.id = last_watched.series_id
    cross join lateral (
      select id from episodes
      where series_id = series.id and is_public and number >= watched.number and not exists (
        select from watch_history
        where user_id = ${userId} and episode_id = episodes.id and is_completed)
      order by number limit 1) unfinished
    where ${isSeriesListed(userId)}
    order by last_watched.watched_at desc limit 1`);
  const [item] = await loadFeedItems(
    dependencies,
    userId,
    rows.map(({ id }) => id),
  );
  return item ?? null;
}
