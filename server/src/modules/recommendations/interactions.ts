import { sql } from 'drizzle-orm';

/** A viewer's positive series are those of this many of their latest positive interactions. */
export const MAX_POSITIVES_PER_VIEWER = 200;

/** A FROM item with one row for each watch event and each like of an episode. */
export const interactionsSubquery = sql`(
  select user_id, episode_id, at, completed as is_positive,
    case when completed then 'completed' when viewed then 'partial' else 'skipped' end as outcome
  from watch_events
  union all
  select user_id, target_id, created_at, true, 'like' from likes where target_type = 'episode'
) interactions`;
