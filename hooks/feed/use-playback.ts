import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { attachPlayer, restorePosition, startPlayback, stopPlayback } from '@/services/playback';
import { getEpisode } from '@/services/series-api';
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
  initialEpisode: Episode,
  { mode, isCurrent, hasPlayer, canPlay }: PlaybackOptions,
) {
  // Each refetch renews a signed URL, which must replace the player only after it has failed.
  const [episode, setEpisode] = useState(initialEpisode);
  const retryMutation = useMutation({
    mutationFn: () => getEpisode(episode.id),
    onSuccess: (reloadedEpisode) => setEpisode(reloadedEpisode),
  });

  const [playback] = useState(() => {
    const positionSec = mode === 'series' ? getResumePosition(episode) : 0;
    return createPlaybackStore(positionSec, episode.durationSec ?? 0);
  });
  const player = useStore(playback, (state) => state.player);
  const hasFailed = useStore(playback, (state) => state.status === 'error');
  const shouldPlay = useStore(
    playback,
    (state) => canPlay && !state.isPaused && !state.isScrubbing,
  );

  // useVideoPlayer creates its player during render, before an unmounting page has released its own.
  useEffect(() => {
    if (!hasPlayer) return;
    const source = { uri: selectVideoUrl(episode), useCaching: mode !== 'preview' };
    return attachPlayer(playback, source, mode !== 'series');
  }, [playback, episode, hasPlayer, mode]);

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

  return {
    playback,
    hasFailed,
    isRetrying: retryMutation.isPending,
    retryPlayback: () => retryMutation.mutate(),
  };
}
