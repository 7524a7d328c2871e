import { orderByIds } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadSeriesSummaries } from '../series/load-series-summaries.ts';
import { findEpisodeToContinue } from './continue-watching.ts';
import type { Discovery } from './schemas.ts';
import { findNewestSeries, findTrendingSeries, type SeriesRow } from './series-lists.ts';

const CAROUSEL_SIZE = 10;
const TAG_COUNT = 12;

function getMostFrequentTags(rows: SeriesRow[]): string[] {
  const tagsBySeriesId = new Map(rows.map(({ id, tags }) => [id, tags]));
  const counts = new Map<string, number>();
  for (const tag of [...tagsBySeriesId.values()].flat())
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  return [...counts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, TAG_COUNT)
    .map(([tag]) => tag);
}

function getCarouselIds(rows: SeriesRow[]): string[] {
  return rows.slice(0, CAROUSEL_SIZE).map(({ id }) => id);
}

export async function getDiscovery(
  dependencies: Dependencies,
  viewerId: string | null,
): Promise<Discovery> {
  const [trending, newest, continueWatching] = await Promise.all([
    findTrendingSeries(dependencies.db, viewerId),
    findNewestSeries(dependencies.db, viewerId),
    viewerId ? findEpisodeToContinue(dependencies, viewerId) : null,
  ]);
  const trendingIds = getCarouselIds(trending.items);
  const newestIds = getCarouselIds(newest.items);
  const summaries = await loadSeriesSummaries(dependencies, viewerId, [
    ...trendingIds,
    ...newestIds,
  ]);
  return {
    tags: getMostFrequentTags([...trending.items, ...newest.items]),
    trending: orderByIds(summaries, trendingIds),
    newReleases: orderByIds(summaries, newestIds),
    continueWatching,
  };
}
