import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import QueryFallback from '@/components/ui/QueryFallback';
import type { HomeFeed } from '@/hooks/feed/use-home-feed';
import FeedPageSkeleton from './FeedPageSkeleton';

interface HomeFeedStatusProps {
  feed: HomeFeed;
}

/** The page after the loaded items: loading, failed, offline, empty or the end of the feed. */
export default function HomeFeedStatus({ feed }: HomeFeedStatusProps) {
  const { t } = useTranslation();
  const { data, error, hasNextPage } = feed.query;
  const refreshAction = { label: t('feed.refresh'), onPress: feed.refreshItems };

  if (!data || hasNextPage) {
    return (
      <QueryFallback
        query={{ error, refetch: feed.loadNextPage }}
        skeleton={<FeedPageSkeleton />}
      />
    );
  }
  if (feed.items.length > 0) {
    return (
      <EmptyState
        icon="check-circle"
        iconColor="success"
        title={t('feed.end.title')}
        message={t('feed.end.message')}
        action={refreshAction}
      />
    );
  }
  if (feed.tab === 'following') {
    return (
      <EmptyState
        icon="account-heart"
        title={t('feed.following.emptyTitle')}
        message={t('feed.following.emptyMessage')}
        action={{ label: t('feed.following.search'), onPress: () => router.navigate('/search') }}
      />
    );
  }
  return (
    <EmptyState
      icon="movie-open-star"
      title={t('feed.empty.title')}
      message={t('feed.end.message')}
      action={refreshAction}
    />
  );
}
