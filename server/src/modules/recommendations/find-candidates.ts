import { and, asc, desc, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { cachePreparedQuery } from '../../db/queries.ts';
import { episodes, series, type TagWeights } from '../../db/schema/index.ts';
import { DAY_MS } from '../../time.ts';
import { isSeriesListed } from '../series/series-access.ts';
import {
  createScoreExpression,
  createScoreParameters,
  tagWeightSum,
  viewerSubquery,
} from './score.ts';

export const CANDIDATE_COUNT = 40;
export const MAX_EPISODES_PER_SERIES = 2;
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

/** No episode scores more than its series would with its highest like count and latest date. */
const getUpperBoundsQuery = cachePreparedQuery((db) => {
  const upperBound = createScoreExpression(
    tagWeightSum,
    series.maxEpisodeLikeCount,
    series.latestPublishedAt,
  );
  return db
    .select({ id: series.id, weightSum: tagWeightSum, upperBound: upperBound.as('upper_bound') })
    .from(series)
    .crossJoin(viewerSubquery)
    .where(isSeriesListed(sql.placeholder('viewerId')))
    .orderBy((row) => desc(row.upperBound))
    .limit(sql.placeholder('limit'))
    .prepare('find_series_upper_bounds');
});

function createScoredOrder(row: Record<'score' | 'number' | 'publishedAt' | 'id', SQLWrapper>) {
  return [desc(row.score), asc(row.number), desc(row.publishedAt), asc(row.id)];
}

const isEligible = sql`${episodes.isPublic} and ${episodes.id} not in (
  select unnest(${sql.placeholder('excludedEpisodeIds')}::uuid[])
  union all
  select episode_id from watch_events
  where user_id = ${sql.placeholder('viewerId')}
    and completed and at > ${sql.placeholder('completedAfter')})`;

const topSeries = sql`unnest(
  ${sql.placeholder('seriesIds')}::uuid[], ${sql.placeholder('weightSums')}::int[]
) top_series (id, weight_sum)`;

const getBestEpisodesQuery = cachePreparedQuery((db) => {
  const { id, number, publishedAt, likeCount } = episodes;
  const score = createScoreExpression(sql`top_series.weight_sum`, likeCount, publishedAt);
  const best = db
    .select({ id, number, publishedAt, score: score.as('score') })
    .from(episodes)
    .where(and(eq(episodes.seriesId, series.id), isEligible))
    .orderBy(createScoredOrder)
    .limit(MAX_EPISODES_PER_SERIES)
    .as('best');
  return db
    .select({ id: best.id, seriesId: series.id, tags: series.tags, score: best.score })
    .from(topSeries)
    .innerJoin(series, eq(series.id, sql`top_series.id`))
    .crossJoinLateral(best)
    .orderBy(...createScoredOrder(best))
    .limit(CANDIDATE_COUNT)
    .prepare('find_best_episodes');
});

/**
 * The best-scored episodes of the whole catalog. Only the series with the highest upper bounds are
 * scored, and their number grows until no other series can reach the last candidate's score.
 */
export async function findCandidates(db: Database, request: RankingRequest): Promise<Candidate[]> {
  const parameters = {
    ...request,
    ...createScoreParameters(request.tagWeights, request.now),
    completedAfter: new Date(request.now.getTime() - COMPLETION_EXCLUSION_MS),
  };
  for (let seriesCount = INITIAL_SERIES_COUNT; ; seriesCount *= SERIES_COUNT_GROWTH_FACTOR) {
    const bounds = await getUpperBoundsQuery(db).execute({ ...parameters, limit: seriesCount });
    const candidates = await getBestEpisodesQuery(db).execute({
      ...parameters,
      seriesIds: bounds.map(({ id }) => id),
      weightSums: bounds.map(({ weightSum }) => weightSum),
    });

    const lowestBound = bounds[seriesCount - 1]?.upperBound;
    const lowestScore = candidates[CANDIDATE_COUNT - 1]?.score ?? -Infinity;
    const isCatalogExhausted = lowestBound === undefined;
    if (isCatalogExhausted || lowestScore > lowestBound) return candidates;
  }
}
