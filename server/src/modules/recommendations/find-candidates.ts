import { and, desc, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { cachePreparedQuery } from '../../db/queries.ts';
import { episodes, series, type TagWeights } from '../../db/schema/index.ts';
import { LIMITS } from '../../limits.ts';
import { DAY_MS } from '../../time.ts';
import { isSeriesListed } from '../series/series-access.ts';

export const CANDIDATE_COUNT = 40;
export const MAX_EPISODES_PER_SERIES = 2;
const LIKE_COEFFICIENT = 0.5;
const FRESHNESS_BONUS = 1;
const FRESHNESS_WINDOW_MS = 7 * DAY_MS;
const COMPLETION_EXCLUSION_MS = 30 * DAY_MS;
const INITIAL_SERIES_COUNT = 128;
const SERIES_COUNT_GROWTH_FACTOR = 8;

export interface RankingRequest {
  viewerId: string;
  tagWeights: TagWeights;
  excludedEpisodeIds: string[];
  now: Date;
}

export interface Candidate {
  id: string;
  seriesId: string;
  tags: string[];
  score: number;
}

// One term for each array element is several times faster than a subquery over unnest(tags).
// `numeric` keeps equal sums equal, whatever the order of their terms.
const tagWeightSum = sql.join(
  Array.from({ length: LIMITS.tagCount.max }, (_, index) => {
    const tag = sql`${series.tags}[${sql.raw(String(index + 1))}]`;
    return sql`coalesce((${sql.placeholder('tagWeights')}::jsonb -> ${tag})::numeric, 0)`;
  }),
  sql` + `,
);

function createScoreExpression(
  tagScore: SQLWrapper,
  likeCount: SQLWrapper,
  publishedAt: SQLWrapper,
) {
  return sql<number>`(${tagScore})::float8 + ${LIKE_COEFFICIENT} * ln(1 + ${likeCount})
    + case when ${publishedAt} > ${sql.placeholder('freshAfter')} then ${FRESHNESS_BONUS}::float8 else 0 end`;
}

/** No episode scores more than its series would with its highest like count and latest date. */
const getUpperBoundsQuery = cachePreparedQuery((db) => {
  const upperBound = createScoreExpression(
    tagWeightSum,
    series.maxEpisodeLikeCount,
    series.latestPublishedAt,
  ).as('upper_bound');
  return db
    .select({ id: series.id, upperBound })
    .from(series)
    .where(isSeriesListed(sql.placeholder('viewerId')))
    .orderBy(desc(upperBound))
    .limit(sql.placeholder('limit'))
    .prepare('find_series_upper_bounds');
});

const getBestEpisodesQuery = cachePreparedQuery((db) => {
  const score = createScoreExpression(tagWeightSum, episodes.likeCount, episodes.publishedAt).as(
    'score',
  );
  const isEligible = sql`${episodes.isPublic} and ${episodes.id} not in (
    select unnest(${sql.placeholder('excludedEpisodeIds')}::uuid[])
    union all
    select episode_id from watch_events
    where user_id = ${sql.placeholder('viewerId')} and completed and at > ${sql.placeholder('completedAfter')})`;
  const best = db
    .select({ id: episodes.id, number: episodes.number, publishedAt: episodes.publishedAt, score })
    .from(episodes)
    .where(and(eq(episodes.seriesId, series.id), isEligible))
    .orderBy(createScoredOrder)
    .limit(MAX_EPISODES_PER_SERIES)
    .as('best');
  return db
    .select({ id: best.id, seriesId: series.id, tags: series.tags, score: best.score })
    .from(series)
    .crossJoinLateral(best)
    .where(sql`${series.id} = any(${sql.placeholder('seriesIds')})`)
    .orderBy(...createScoredOrder(best))
    .limit(CANDIDATE_COUNT)
    .prepare('find_best_episodes');
});

function createScoredOrder(row: Record<'score' | 'number' | 'publishedAt' | 'id', SQLWrapper>) {
  return [desc(row.score), sql`${row.number}`, desc(row.publishedAt), sql`${row.id}`];
}

/**
 * The best-scored episodes of the whole catalog. Only the series with the highest upper bounds are
 * scored, and their number grows until no other series can reach the last candidate's score.
 */
export async function findCandidates(db: Database, request: RankingRequest): Promise<Candidate[]> {
  const parameters = {
    ...request,
    freshAfter: new Date(request.now.getTime() - FRESHNESS_WINDOW_MS),
    completedAfter: new Date(request.now.getTime() - COMPLETION_EXCLUSION_MS),
  };
  for (let seriesCount = INITIAL_SERIES_COUNT; ; seriesCount *= SERIES_COUNT_GROWTH_FACTOR) {
    const bounds = await getUpperBoundsQuery(db).execute({ ...parameters, limit: seriesCount + 1 });
    const seriesIds = bounds.slice(0, seriesCount).map(({ id }) => id);
    const candidates = await getBestEpisodesQuery(db).execute({ ...parameters, seriesIds });

    const nextSeries = bounds[seriesCount];
    const lowestScore = candidates[CANDIDATE_COUNT - 1]?.score ?? -Infinity;
    if (!nextSeries || lowestScore > nextSeries.upperBound) return candidates;
  }
}
