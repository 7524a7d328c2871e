import { Stack, useLocalSearchParams } from 'expo-router';
import EpisodePreview from '@/components/feed/EpisodePreview';
import FeedPageSkeleton from '@/components/feed/FeedPageSkeleton';
import FeedScreenFrame from '@/components/feed/FeedScreenFrame';
import SeriesFeedContent from '@/components/feed/SeriesFeedContent';
import SeriesFeedHeader from '@/components/feed/SeriesFeedHeader';
import QueryFallback from '@/components/ui/QueryFallback';
import { useEpisode } from '@/hooks/use-catalog-queries';
import type { Episode } from '@/types/api';

// iOS 26 goes back on a right swipe anywhere on the screen, which would take over the scrubber.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

function isPublicEpisode({ status, visibility, moderationState }: Episode): boolean {
  return status === 'published' && visibility === 'public' && moderationState === 'visible';
}

export default function EpisodeScreen() {
  const { episodeId, preview } = useLocalSearchParams<{ episodeId: string; preview?: string }>();
  const query = useEpisode(episodeId);
  const episode = query.data;
  const isPreview = episode !== undefined && (preview === '1' || !isPublicEpisode(episode));

  function renderContent() {
    if (!episode) return <QueryFallback query={query} skeleton={<FeedPageSkeleton />} />;
    if (isPreview) return <EpisodePreview key={episode.id} episode={episode} />;
    return <SeriesFeedContent key={episode.id} initialEpisode={episode} />;
  }

  return (
    <FeedScreenFrame>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SeriesFeedHeader isPreview={isPreview} />
      {renderContent()}
    </FeedScreenFrame>
  );
}
