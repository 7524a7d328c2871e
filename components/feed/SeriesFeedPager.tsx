import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useFetchAhead } from '@/hooks/feed/use-fetch-ahead';
import { usePager } from '@/hooks/feed/use-pager';
import type { SeriesFeed } from '@/hooks/feed/use-series-feed';
import EpisodeChipBar from './EpisodeChipBar';
import EpisodePager from './EpisodePager';

interface SeriesFeedPagerProps {
  feed: SeriesFeed;
  lastPage: ReactElement;
}

export default function SeriesFeedPager({ feed, lastPage }: SeriesFeedPagerProps) {
  const pager = usePager(feed.items, feed.initialIndex);
  const { items, currentIndex, jumpToPage } = pager;
  useFetchAhead(feed.query, feed.items.length - 1 - currentIndex);

  const showEpisode = useCallback(
    (episodeId: string) => {
      const index = items.findIndex(({ id }) => id === episodeId);
      if (index >= 0) jumpToPage(index);
      else router.replace(`/episodes/${episodeId}`);
    },
    [items, jumpToPage],
  );

  return (
    <>
      <EpisodePager mode="series" pager={pager} lastPage={lastPage} onOpenEpisode={showEpisode} />
      <EpisodeChipBar
        seriesId={feed.seriesId}
        episodes={items}
        currentIndex={currentIndex}
        onSelectIndex={jumpToPage}
        onEndReached={feed.query.hasNextPage ? feed.loadNextPage : undefined}
      />
    </>
  );
}
