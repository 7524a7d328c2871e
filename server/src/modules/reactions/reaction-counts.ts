import { sql, type SQL } from 'drizzle-orm';
import { favorites, follows, likes } from '../../db/schema/index.ts';
import { TARGETS } from './reaction-targets.ts';
import type { TargetType } from './schemas.ts';

export const REACTIONS = {
  like: {
    table: likes,
    countColumn: sql.identifier('like_count'),
    targetTypes: ['episode', 'creator', 'production'],
  },
  favorite: {
    table: favorites,
    countColumn: sql.identifier('favorite_count'),
    targetTypes: ['series', 'creator', 'production'],
  },
  follow: {
    table: follows,
    countColumn: sql.identifier('follower_count'),
    targetTypes: ['series', 'creator', 'production'],
  },
} as const;

export type ReactionKind = keyof typeof REACTIONS;

/**
 * The CTEs that update the counts of targets. They read the CTE `changed`, which holds the
 * reactions of one user that the statement inserts (`sign` 1) or deletes (`sign` -1).
 */
export function createCountUpdates(kind: ReactionKind, targetType: TargetType, sign: 1 | -1): SQL {
  if (targetType !== 'episode') {
    const { table, id } = TARGETS[targetType];
    const { countColumn } = REACTIONS[kind];
    return sql`updated_targets as (
      update ${table} set ${countColumn} = ${countColumn} + ${sign}
      from changed where ${id} = changed.target_id)`;
  }
  return sql`
    updated_episodes as (
      update episodes set
        like_count = like_count + ${sign},
        recent_like_count = recent_like_count + ${sign} * changed.is_recent::int
      from changed where id = changed.target_id
      returning series_id, is_public, like_count),
    updated_series as (
      update series set
        like_count = like_count + ${sign} * changed_count,
        max_episode_like_count = greatest(max_episode_like_count, max_like_count)
      from (
        select series_id, count(*) as changed_count, max(like_count) as max_like_count
        from updated_episodes where is_public group by series_id) totals
      where id = totals.series_id)`;
}
