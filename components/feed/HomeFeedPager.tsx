import { useEffect } from 'react';
import { useFetchAhead } from '@/hooks/feed/use-fetch-ahead';
import type { HomeFeed } from '@/hooks/feed/use-home-feed';
import { usePager } from '@/hooks/feed/use-pager';
import { cacheRecentItems } from '@/services/feed-entries';
import { openEpisode } from '@/services/navigation';
import EpisodePager from './EpisodePager';
import HomeFeedStatus from './HomeFeedStatus';
import PullToRefreshArea from './PullToRefreshArea';

interface HomeFeedPagerProps {
  feed: HomeFeed;
  /** Renders nothing, and keeps the position. */
  isHidden?: boolean;
}

export default function HomeFeedPager({ feed, isHidden = false }: HomeFeedPagerProps) {
  const pager = usePager(feed.items);
  const shouldCache = feed.tab === 'foryou' && feed.query.data !== undefined;
  useFetchAhead(feed.query, feed.items.length - 1 - pager.currentIndex);

  useEffect(() => {
    if (shouldCache) cacheRecentItems(pager.items, pager.currentIndex);
  }, [shouldCache, pager.items, pager.currentIndex]);

  if (isHidden) return null;
  return (
    <PullToRefreshArea
      isEnabled={pager.currentIndex === 0}
      isRefreshing={feed.isRefreshing}
      onRefresh={feed.refreshItems}
    >
      {pager.items.length === 0 ? (
        <HomeFeedStatus feed={feed} />
      ) : (
        <EpisodePager
          mode="home"
          pager={pager}
          lastPage={<HomeFeedStatus feed={feed} />}
          isCached={feed.isCached}
          onRetry={feed.loadNextPage}
          onOpenEpisode={openEpisode}
        />
      )}
    </PullToRefreshArea>
  );
}
