import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { attachPlayer, restorePosition, startPlayback, stopPlayback } from '@/services/playback';
import { queryClient } from '@/services/query-client';
import { useNetworkStore } from '@/store/network-store';
import { createPlaybackStore } from '@/store/playback-store';
import { useSettingsStore } from '@/store/settings-store';
import type { Episode } from '@/types/api';
import type { FeedMode } from '@/types/feed';

/** An episode that was left closer to its end than this starts over. */
const MIN_REMAINING_SEC = 2;

interface PlaybackOptions {
  mode: FeedMode;
  isCurrent: boolean;
  hasPlayer: boolean;
  canPlay: boolean;
}

function selectVideoUrl({ videoUrl, dataSaverVideoUrl }: Episode): string | undefined {
  const shouldSaveData =
    useNetworkStore.getState().isCellular || useSettingsStore.getState().isDataSaverEnabled;
  return (shouldSaveData ? dataSaverVideoUrl : null) ?? videoUrl ?? undefined;
}

function getResumePosition({ progress, durationSec }: Episode): number {
  if (!progress || progress.isCompleted || !durationSec) return 0;
  return durationSec - progress.positionSec < MIN_REMAINING_SEC ? 0 : progress.positionSec;
}

/** Owns the player of one feed page. */
export function usePlayback(
  episode: Episode,
  { mode, isCurrent, hasPlayer, canPlay }: PlaybackOptions,
) {
  const [playback] = useState(() =>
    createPlaybackStore(mode === 'series' ? getResumePosition(episode) : 0, episode.durationSec ?? 0),
  );
  const [retryCount, setRetryCount] = useState(0);
  const player = useStore(playback, (state) => state.player);
  const shouldPlay = useStore(playback, (state) => canPlay && !state.isPaused && !state.isScrubbing);

  // A refetch renews a signed URL, which must not replace a player that is working.
  const episodeRef = useRef(episode);
  useEffect(() => {
    episodeRef.current = episode;
  }, [episode]);

  // useVideoPlayer creates its player during render, before an unmounting page has released its own.
  useEffect(() => {
    if (!hasPlayer) return;
    const source = { uri: selectVideoUrl(episodeRef.current), useCaching: mode !== 'preview' };
    return attachPlayer(playback, source, mode !== 'series');
  }, [playback, hasPlayer, mode, retryCount]);

  useEffect(() => {
    if (player) restorePosition(playback);
  }, [playback, player]);

  useEffect(() => {
    if (!player || !shouldPlay) return;
    startPlayback(playback);
    return () => stopPlayback(playback);
  }, [playback, player, shouldPlay]);

  useEffect(() => {
    if (!isCurrent) playback.setState({ isPaused: false });
  }, [playback, isCurrent]);

  async function retryPlayback(): Promise<void> {
    // The cause can be a signed URL that has expired.
    await queryClient.invalidateQueries({ queryKey: ['episode', episode.id] });
    setRetryCount((count) => count + 1);
  }

  return { playback, retryPlayback };
}
