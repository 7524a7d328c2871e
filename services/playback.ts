import { createVideoPlayer, type VideoSource } from 'expo-video';
import clamp from 'lodash/clamp';
import type { PlaybackStore } from '@/store/playback-store';
import { useSettingsStore } from '@/store/settings-store';

const TIME_UPDATE_INTERVAL_SEC = 0.1;
// Android's defaults, 20 s and 2 s, waste data on skipped episodes and delay the first frame.
const BUFFER_OPTIONS = { preferredForwardBufferDuration: 8, minBufferForPlayback: 0.5 };

/** Creates a paused player that preloads `source`. Returns the function that releases it. */
export function attachPlayer(playback: PlaybackStore, source: VideoSource, isLooping: boolean) {
  const player = createVideoPlayer(source);
  player.loop = isLooping;
  player.bufferOptions = BUFFER_OPTIONS;
  player.keepScreenOnWhilePlaying = true;
  player.allowsExternalPlayback = false;
  // iOS's default mode stops other apps' audio even while the video is muted.
  player.audioMixingMode = 'auto';
  player.muted = useSettingsStore.getState().isMuted;

  const unsubscribeFromSettings = useSettingsStore.subscribe(({ isMuted }) => {
    player.muted = isMuted;
  });
  const subscriptions = [
    player.addListener('statusChange', ({ status }) => playback.setState({ status })),
    player.addListener('timeUpdate', ({ currentTime }) => {
      if (!playback.getState().isScrubbing) playback.setState({ positionSec: currentTime });
    }),
    player.addListener('playToEnd', () => playback.setState({ hasEnded: !isLooping })),
  ];
  playback.setState({ player, status: 'loading' });

  return () => {
    unsubscribeFromSettings();
    subscriptions.forEach((subscription) => subscription.remove());
    stopPlayback(playback);
    playback.setState({ player: null, status: 'idle', hasFirstFrame: false });
    player.release();
  };
}

export function seekTo(playback: PlaybackStore, requestedSec: number): void {
  const { player, durationSec, seekCount } = playback.getState();
  const positionSec = clamp(requestedSec, 0, durationSec);
  playback.setState({ positionSec, seekCount: seekCount + 1, hasEnded: false });
  if (player) player.currentTime = positionSec;
}

/** Moves a new player to the position that the store has kept. */
export function restorePosition(playback: PlaybackStore): void {
  const { positionSec, hasEnded } = playback.getState();
  if (positionSec > 0 && !hasEnded) seekTo(playback, positionSec);
}

export function startPlayback(playback: PlaybackStore): void {
  const { player, hasEnded } = playback.getState();
  if (!player) return;
  if (hasEnded) seekTo(playback, 0);
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  player.play();
}

export function stopPlayback(playback: PlaybackStore): void {
  const { player } = playback.getState();
  if (!player) return;
  player.pause();
  // Android emits timeUpdate while paused too.
  player.timeUpdateEventInterval = 0;
}

export function togglePause(playback: PlaybackStore): void {
  const { player, status, isPaused } = playback.getState();
  // The system pauses the player when headphones disconnect or another app takes the audio focus.
  const isInterrupted = !isPaused && status === 'readyToPlay' && !player?.playing;
  if (isInterrupted) startPlayback(playback);
  else if (player && status !== 'error') playback.setState({ isPaused: !isPaused });
}

export function setScrubbing(playback: PlaybackStore, isScrubbing: boolean): void {
  const { player } = playback.getState();
  if (player) player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
  playback.setState({ isScrubbing });
}
