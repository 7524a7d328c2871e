import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';

/** A viewer's positive series are those of this many of their latest positive interactions. */
export const MAX_POSITIVES_PER_VIEWER = 200;

export type Interaction = {
  userId: string;
  seriesId: string;
  outcome: 'completed' | 'partial' | 'skipped' | 'like';
  /** True for a completion or a like. */
  isPositive: boolean;
  timeMs: number;
};

/** A FROM item with one row for each watch event and each like of an episode. */
export const interactionsSubquery = sql`(
  select user_id, episode_id, at, completed as is_positive,
    case when completed then 'completed' when viewed then 'partial' else 'skipped' end as outcome
  from watch_events
  union all
  select user_id, target_id, created_at, true, 'like' from likes where target_type = 'episode'
) interactions`;

/** Newest first. */
export async function loadLatestInteractions(db: Database, limit: number): Promise<Interaction[]> {
  const { rows } = await db.execute<Interaction>(sql`
    select user_id as "userId", series_id as "seriesId", outcome, is_positive as "isPositive",
      (extract(epoch from at) * 1000)::float8 as "timeMs"
    from ${interactionsSubquery} join episodes on episodes.id = episode_id
    order by at desc, user_id, episode_id limit ${limit}`);
  return rows;
}
