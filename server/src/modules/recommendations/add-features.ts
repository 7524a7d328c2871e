import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { cachePreparedQuery } from '../../db/queries.ts';
import { episodes, seriesStatistics } from '../../db/schema/index.ts';
import { computeFeatures } from './features.ts';
import type { Candidate, RankingRequest } from './find-candidates.ts';
import { interactionsSubquery, MAX_POSITIVES_PER_VIEWER } from './interactions.ts';
import type { RerankerCandidate } from './reranker.ts';

const EMPTY_STATISTICS = { trendingCount: 0, similarities: [], positiveSeriesCount: 0 };

const getStatisticsQuery = cachePreparedQuery((db) => {
  const latestPositives = sql`(
    select episode_id from ${interactionsSubquery}
    where user_id = ${sql.placeholder('viewerId')} and is_positive
    order by at desc limit ${MAX_POSITIVES_PER_VIEWER}) positives`;
  const positiveSeries = db.$with('positive_series').as(
    db
      .selectDistinct({ seriesId: episodes.seriesId })
      .from(episodes)
      .innerJoin(latestPositives, eq(episodes.id, sql`positives.episode_id`)),
  );
  return db
    .with(positiveSeries)
    .select({
      seriesId: seriesStatistics.seriesId,
      trendingCount: seriesStatistics.trendingCount,
      similarities: sql<number[]>`array(
        select similarity from unnest(neighbor_ids, similarities) neighbors (id, similarity)
        where id in (select series_id from positive_series))`,
      positiveSeriesCount: sql<number>`(select count(*)::int from positive_series)`,
    })
    .from(seriesStatistics)
    .where(sql`${seriesStatistics.seriesId} = any(${sql.placeholder('seriesIds')})`)
    .prepare('load_series_statistics');
});

export async function addFeatures(
  db: Database,
  request: RankingRequest,
  candidates: Candidate[],
): Promise<RerankerCandidate[]> {
  const rows = await getStatisticsQuery(db).execute({
    viewerId: request.viewerId,
    seriesIds: candidates.map(({ seriesId }) => seriesId),
  });
  const tagWeights = new Map(Object.entries(request.tagWeights));
  return candidates.map((candidate) => {
    const statistics = rows.find((row) => row.seriesId === candidate.seriesId) ?? EMPTY_STATISTICS;
    const features = computeFeatures({ ...statistics, tagWeights, tags: candidate.tags });
    return { ...candidate, features };
  });
}
