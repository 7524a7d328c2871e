import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import type { Period } from './periods.ts';
import type { EpisodeAnalytics } from './schemas.ts';

export async function listEpisodeAnalytics(
  db: Database,
  seriesId: string,
  { startsAt }: Period,
): Promise<EpisodeAnalytics[]> {
  const { rows } = await db.execute<EpisodeAnalytics>(sql`
    with public_episodes as (
      select id, number, title, lead(id) over (order by number) as next_id
      from episodes where series_id = ${seriesId} and is_public),
    viewers as (
      select episode_id, user_id, min(at) as first_viewed_at, max(at) as last_viewed_at,
        count(*) as view_count, count(*) filter (where completed) as completed_count
      from watch_events
      where episode_id in (select id from public_episodes) and viewed and at >= ${startsAt}
      group by episode_id, user_id)
    select id, number, title,
      coalesce(sum(viewers.view_count), 0)::int as "viewCount",
      sum(viewers.completed_count)::float / sum(viewers.view_count) as "completionRate",
      (select count(*)::int from likes where target_id = id and created_at >= ${startsAt}) as "likeCount",
      case when next_id is not null
        then count(continued.user_id)::float / nullif(count(viewers.user_id), 0)
      end as "continuationRate"
    from public_episodes
    left join viewers on viewers.episode_id = id
    left join viewers continued on continued.episode_id = next_id
      and continued.user_id = viewers.user_id and continued.last_viewed_at >= viewers.first_viewed_at
    group by id, number, title, next_id
    order by number`);
  return rows;
}
