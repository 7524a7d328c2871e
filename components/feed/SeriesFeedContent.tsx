import NotFoundState from '@/components/ui/NotFoundState';
import QueryFallback from '@/components/ui/QueryFallback';
import { useSeriesFeed } from '@/hooks/feed/use-series-feed';
import type { FeedItem } from '@/types/api';
import FeedPageSkeleton from './FeedPageSkeleton';
import SeriesEndPage from './SeriesEndPage';
import SeriesFeedPager from './SeriesFeedPager';

interface SeriesFeedContentProps {
  initialEpisode: FeedItem;
}

export default function SeriesFeedContent({ initialEpisode }: SeriesFeedContentProps) {
  const feed = useSeriesFeed(initialEpisode);
  const { data, error, hasNextPage } = feed.query;
  const isFullyLoaded = data !== undefined && !hasNextPage;
  const fallback = (
    <QueryFallback query={{ error, refetch: feed.loadNextPage }} skeleton={<FeedPageSkeleton />} />
  );

  if (feed.initialIndex < 0) return isFullyLoaded ? <NotFoundState /> : fallback;
  return (
    <SeriesFeedPager
      feed={feed}
      lastPage={isFullyLoaded ? <SeriesEndPage series={initialEpisode.series} /> : fallback}
    />
  );
}
