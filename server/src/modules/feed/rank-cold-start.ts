import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { cachePreparedQuery } from '../../db/queries.ts';
import { episodes, series } from '../../db/schema/index.ts';
import { MAX_EPISODES_PER_SERIES } from '../recommendations/find-candidates.ts';
import { isSeriesListed } from '../series/series-access.ts';

const ROW_LIMIT_GROWTH_FACTOR = 4;

interface ColdStartRequest {
  viewerId: string | null;
  excludedEpisodeIds: string[];
  episodeCount: number;
}

const getRecentlyLikedQuery = cachePreparedQuery((db) =>
  db
    .select({ id: episodes.id, seriesId: episodes.seriesId })
    .from(episodes)
    .innerJoin(series, eq(series.id, episodes.seriesId))
    .where(
      and(
        sql`${episodes.isPublic}`,
        sql`${episodes.id} not in (select unnest(${sql.placeholder('excludedEpisodeIds')}::uuid[]))`,
        isSeriesListed(sql.placeholder('viewerId')),
      ),
    )
    .orderBy(desc(episodes.recentLikeCount), desc(episodes.publishedAt), desc(episodes.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('find_recently_liked_episodes'),
);

function limitEpisodesPerSeries<Row extends { seriesId: string }>(rows: Row[]): Row[] {
  const countsBySeriesId = new Map<string, number>();
  return rows.filter(({ seriesId }) => {
    const count = (countsBySeriesId.get(seriesId) ?? 0) + 1;
    countsBySeriesId.set(seriesId, count);
    return count <= MAX_EPISODES_PER_SERIES;
  });
}

/** Episode ids by likes of the last 7 days, then newest first. */
export async function rankColdStart(db: Database, request: ColdStartRequest): Promise<string[]> {
  const { episodeCount } = request;
  for (
    let rowLimit = episodeCount * ROW_LIMIT_GROWTH_FACTOR;
    ;
    rowLimit *= ROW_LIMIT_GROWTH_FACTOR
  ) {
    const rows = await getRecentlyLikedQuery(db).execute({ ...request, rowLimit });
    const ids = limitEpisodesPerSeries(rows).map(({ id }) => id);
    if (ids.length >= episodeCount || rows.length < rowLimit) return ids.slice(0, episodeCount);
  }
}
