import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { executePrepared } from '../../db/queries.ts';
import type { Period } from './periods.ts';
import type { EpisodeAnalytics } from './schemas.ts';

export async function listEpisodeAnalytics(
  db: Database,
  seriesId: string,
  { startsAt }: Period,
): Promise<EpisodeAnalytics[]> {
  const query = sql`
    select id, number, title, totals.*,
      (select count(*)::int from likes where target_id = id and created_at >= ${startsAt}) as "likeCount"
    from (
      select id, number, title, lead(id) over (order by number) as next_id
      from episodes where series_id = ${seriesId} and is_public) episode
    cross join lateral (
      select coalesce(sum(view_count), 0)::int as "viewCount",
        sum(completed_count)::float / sum(view_count) as "completionRate",
        case when next_id is not null then
          (count(*) filter (where has_continued))::float / nullif(count(*), 0)
        end as "continuationRate"
      from (
        select (count(*) filter (where episode_id = episode.id))::int as view_count,
          (count(*) filter (where episode_id = episode.id and completed))::int as completed_count,
          max(at) filter (where episode_id = next_id)
            >= min(at) filter (where episode_id = episode.id) as has_continued
        from watch_events
        where episode_id in (episode.id, next_id) and viewed and at >= ${startsAt}
        group by user_id) viewers
      where view_count > 0) totals
    order by number`;
  const { rows } = await executePrepared<EpisodeAnalytics>(db, query);
  return rows;
}
