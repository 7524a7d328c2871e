import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import PlaybackError from '@/components/playback/PlaybackError';
import PlaybackIndicator from '@/components/playback/PlaybackIndicator';
import Scrubber from '@/components/playback/Scrubber';
import VideoSurface from '@/components/playback/VideoSurface';
import { usePersonalizedItem } from '@/hooks/feed/use-personalized-item';
import { usePlayback } from '@/hooks/feed/use-playback';
import { useWatchTracking } from '@/hooks/feed/use-watch-tracking';
import { getVideoFit } from '@/services/video-fit';
import type { FeedEntry, FeedMode, FeedSheetName } from '@/types/feed';
import EpisodeGestures from './EpisodeGestures';
import EpisodeOverlay from './EpisodeOverlay';

interface EpisodePageProps {
  entry: FeedEntry;
  index: number;
  mode: FeedMode;
  aspectRatio: number;
  isCurrent: boolean;
  isConnected: boolean;
  hasPlayer: boolean;
  canPlay: boolean;
  onScrollToPage: (index: number) => void;
  onOpenEpisode: (episodeId: string) => void;
  onOpenSheet: (sheetName: FeedSheetName) => void;
}

function EpisodePage({
  entry,
  index,
  mode,
  aspectRatio,
  isCurrent,
  isConnected,
  hasPlayer,
  canPlay,
  onScrollToPage,
  onOpenEpisode,
  onOpenSheet,
}: EpisodePageProps) {
  const item = usePersonalizedItem(entry);
  const { playback, hasFailed, isRetrying, retryPlayback } = usePlayback(item, {
    mode,
    isCurrent,
    hasPlayer,
    canPlay,
  });
  useWatchTracking(playback, { episodeId: item.id, isCurrent, isEnabled: mode !== 'preview' });

  useEffect(() => {
    if (!canPlay) return;
    return playback.subscribe((state, previousState) => {
      if (state.hasEnded && !previousState.hasEnded) onScrollToPage(index + 1);
    });
  }, [playback, canPlay, index, onScrollToPage]);

  return (
    <View style={styles.page}>
      <VideoSurface
        playback={playback}
        poster={item.poster}
        fit={getVideoFit(item, aspectRatio)}
        isDimmed={!isConnected}
      />
      <EpisodeGestures
        item={item}
        playback={playback}
        isPreview={mode === 'preview'}
        onScrollBy={(pageCount) => onScrollToPage(index + pageCount)}
        onOpenEpisode={onOpenEpisode}
      />
      {isConnected && <PlaybackIndicator playback={playback} />}
      <Scrubber playback={playback}>
        <EpisodeOverlay
          item={item}
          mode={mode}
          playback={playback}
          onOpenEpisode={onOpenEpisode}
          onOpenSheet={onOpenSheet}
        />
      </Scrubber>
      {hasFailed && <PlaybackError isRetrying={isRetrying} onRetry={retryPlayback} />}
    </View>
  );
}

export default memo(EpisodePage);

const styles = StyleSheet.create({
  page: { flex: 1 },
});
