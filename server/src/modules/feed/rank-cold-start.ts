import { and, eq, lte, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { cachePreparedQuery } from '../../db/queries.ts';
import { episodes, series } from '../../db/schema/index.ts';
import { MAX_EPISODES_PER_SERIES } from '../recommendations/find-candidates.ts';
import { isSeriesListed } from '../series/series-access.ts';

const SCAN_GROWTH_FACTOR = 8;

interface ColdStartRequest {
  viewerId: string | null;
  excludedEpisodeIds: string[];
  episodeCount: number;
}

const coldStartOrder = sql`recent_like_count desc, published_at desc, episode_id desc`;

/** Applies the series cap to the first `scanLimit` episodes, which an index yields in order. */
const getRecentlyLikedQuery = cachePreparedQuery((db) => {
  const { id, seriesId, recentLikeCount, publishedAt } = episodes;
  const isEligible = sql`${episodes.isPublic}
    and ${id} not in (select unnest(${sql.placeholder('excludedEpisodeIds')}::uuid[]))`;
  const scanned = db
    .select({ id: sql<string>`${id}`.as('episode_id'), seriesId, recentLikeCount, publishedAt })
    .from(episodes)
    .innerJoin(series, eq(series.id, seriesId))
    .where(and(isEligible, isSeriesListed(sql.placeholder('viewerId'))))
    .orderBy(coldStartOrder)
    .limit(sql.placeholder('scanLimit'));
  const numbered = sql`(
    select *, count(*) over () as scanned_count,
      row_number() over (partition by series_id order by ${coldStartOrder}) as rank_in_series
    from ${scanned} scanned) numbered`;
  return db
    .select({ id: sql<string>`episode_id`, scannedCount: sql<number>`scanned_count::int` })
    .from(numbered)
    .where(lte(sql`rank_in_series`, MAX_EPISODES_PER_SERIES))
    .orderBy(coldStartOrder)
    .limit(sql.placeholder('episodeCount'))
    .prepare('find_recently_liked_episodes');
});

/** Episode ids by likes of the last 7 days, then newest first. */
export async function rankColdStart(db: Database, request: ColdStartRequest): Promise<string[]> {
  const { episodeCount } = request;
  for (let scanLimit = episodeCount * SCAN_GROWTH_FACTOR; ; scanLimit *= SCAN_GROWTH_FACTOR) {
    const rows = await getRecentlyLikedQuery(db).execute({ ...request, scanLimit });
    const isCatalogExhausted = (rows[0]?.scannedCount ?? 0) < scanLimit;
    if (rows.length === episodeCount || isCatalogExhausted) return rows.map(({ id }) => id);
  }
}
