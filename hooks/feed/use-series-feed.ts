import { useId, useMemo, useState } from 'react';
import { loadEntries } from '@/services/feed-entries';
import { listSeriesEpisodes } from '@/services/series-api';
import { useFeedExclusionStore } from '@/store/feed-exclusion-store';
import type { Episode } from '@/types/api';
import { useFeedQuery } from './use-feed-query';
import { useFetchAhead } from './use-fetch-ahead';

export type SeriesFeed = ReturnType<typeof useSeriesFeed>;

/** The public episodes of a series, loaded at least as far as `initialEpisode`. */
export function useSeriesFeed(initialEpisode: Episode) {
  // A list from an earlier visit would have stale resume positions, so the key is unique.
  const { query, loadNextPage } = useFeedQuery(['series-feed', useId()], (cursor) =>
    loadEntries(listSeriesEpisodes(initialEpisode.seriesId, cursor)),
  );

  // An episode that was reported before this screen opened stays, since the viewer may have selected it.
  const exclusions = useFeedExclusionStore();
  const [initialExclusions] = useState(exclusions);
  const items = useMemo(
    () => query.data?.filter(({ id }) => !exclusions[id] || initialExclusions[id]) ?? [],
    [query.data, exclusions, initialExclusions],
  );

  const initialIndex = query.data?.findIndex(({ id }) => id === initialEpisode.id) ?? -1;
  useFetchAhead(query, initialIndex < 0 ? 0 : Infinity);

  return { seriesId: initialEpisode.seriesId, query, loadNextPage, items, initialIndex };
}
