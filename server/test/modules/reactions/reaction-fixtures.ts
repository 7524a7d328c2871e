import {
  createCreatorWithEpisode,
  createEpisode,
  createProduction,
  createSeries,
} from '../../support/factories.ts';
import { dependencies } from '../../support/test-server.ts';

export const REACTION_CASES = [
  ['/likes', 'episode'],
  ['/likes', 'creator'],
  ['/likes', 'production'],
  ['/favorites', 'series'],
  ['/favorites', 'creator'],
  ['/favorites', 'production'],
  ['/follows', 'series'],
  ['/follows', 'creator'],
  ['/follows', 'production'],
] as const;

export const WEIGHT_BY_PATH = { '/likes': 2, '/favorites': 3, '/follows': 3 };

/** One target of each type, all with the tag `mecha`. */
export async function createTargets() {
  const { creator, series, episode } = await createCreatorWithEpisode({}, { tags: ['mecha'] });
  const production = await createProduction(creator);
  await createEpisode(await createSeries(production, { tags: ['mecha'] }));
  return { creator, production, series, episode };
}

/** The names of the stored counts that differ from the rows that they count. */
export async function findIncorrectCounts() {
  const countRows = (table, id) => `(select count(*) from ${table} where target_id = target.${id})`;
  const createProfileChecks = (table, id) => [
    [table, `like_count = ${countRows('likes', id)}`],
    [table, `favorite_count = ${countRows('favorites', id)}`],
    [table, `follower_count = ${countRows('follows', id)}`],
  ];
  const publicEpisodes = 'from episodes where series_id = target.id and is_public';
  const checks = [
    ['episodes', `like_count = ${countRows('likes', 'id')}`],
    ['episodes', `recent_like_count = ${countRows('likes', 'id and is_recent')}`],
    ['series', `like_count = (select coalesce(sum(like_count), 0) ${publicEpisodes})`],
    ['series', `max_episode_like_count >= all (select like_count ${publicEpisodes})`],
    ['series', `favorite_count = ${countRows('favorites', 'id')}`],
    ['series', `follower_count = ${countRows('follows', 'id')}`],
    ...createProfileChecks('creator_profiles', 'user_id'),
    ...createProfileChecks('productions', 'id'),
  ];
  const { rows } = await dependencies.db.$client.query(
    checks
      .map(
        ([table, check]) =>
          `select '${table}.${check}' as name from ${table} target where not (${check})`,
      )
      .join(' union '),
  );
  return rows.map(({ name }) => name);
}
