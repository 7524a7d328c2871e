import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';

/** Recomputes the columns that derive from the episodes. The caller holds the series lock. */
export async function refreshSeriesTotals(transaction: Queryable, seriesId: string): Promise<void> {
  await transaction.execute(sql`
    update series set
      status = case
        when exists (
          select from episodes
          where series_id = series.id and episodes.status = 'published' and visibility = 'public')
        then 'published'::series_status else 'draft' end,
      (episode_count, total_duration_sec, like_count, max_episode_like_count, latest_published_at) = (
        select count(*), coalesce(sum(duration_sec), 0), coalesce(sum(episodes.like_count), 0),
          coalesce(max(episodes.like_count), 0), max(published_at)
        from episodes where series_id = series.id and is_public),
      first_poster = (
        select poster from episodes where series_id = series.id and is_public order by number limit 1)
    where id = ${seriesId}`);
}
