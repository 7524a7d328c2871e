import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { creatorProfiles, episodes, productions, series } from '../../db/schema/index.ts';
import { isSeriesPublic } from '../series/series-access.ts';
import type { Target, TargetType } from './schemas.ts';

const PROFILE_TAG_COUNT = 5;

/** `tags` are the tags whose weights a reaction to the target raises. */
type TargetDefinition = Record<'table' | 'id' | 'isPublic' | 'tags', SQLWrapper>;

function defineProfileTarget(table: SQLWrapper, id: SQLWrapper): TargetDefinition {
  const mostFrequentTags = sql`array(
    select tag from series, unnest(series.tags) tag
    where series.owner_id = ${id} and ${isSeriesPublic}
    group by tag order by count(*) desc, tag limit ${PROFILE_TAG_COUNT})`;
  return { table, id, isPublic: sql`true`, tags: mostFrequentTags };
}

export const TARGETS: Record<TargetType, TargetDefinition> = {
  episode: {
    table: episodes,
    id: episodes.id,
    isPublic: episodes.isPublic,
    tags: sql`(select tags from series where id = episodes.series_id)`,
  },
  series: { table: series, id: series.id, isPublic: isSeriesPublic, tags: series.tags },
  creator: defineProfileTarget(creatorProfiles, creatorProfiles.userId),
  production: defineProfileTarget(productions, productions.id),
};

/** Selects the row whose lock guards the target's reactions. For an episode, that is its series. */
export function selectLockRow({ targetType, targetId }: Target): SQL {
  if (targetType === 'episode') {
    return sql`select from series where id = (select series_id from episodes where id = ${targetId})`;
  }
  const { table, id } = TARGETS[targetType];
  return sql`select from ${table} where ${id} = ${targetId}`;
}
