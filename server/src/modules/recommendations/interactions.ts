import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { DAY_MS } from '../../time.ts';

export const HISTORY_WINDOW_MS = 90 * DAY_MS;

/** A viewer's positive series are those of this many of their latest positive interactions. */
export const MAX_POSITIVES_PER_VIEWER = 200;

export interface Interaction {
  userId: string;
  seriesId: string;
  outcome: 'completed' | 'partial' | 'skipped' | 'like';
  isPositive: boolean;
  timeMs: number;
}

/** A FROM item of the watch events and episode likes after `startTime`. */
export function selectInteractions(startTime: Date | Placeholder): SQL {
  return sql`(
    select user_id, episode_id, at, completed as is_positive,
      case when completed then 'completed' when viewed then 'partial' else 'skipped' end as outcome
    from watch_events where at > ${startTime}
    union all
    select user_id, target_id, created_at, true, 'like'
    from likes where target_type = 'episode' and created_at > ${startTime}
  ) interactions`;
}
