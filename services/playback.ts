import { createVideoPlayer, type VideoSource } from 'expo-video';
import clamp from 'lodash/clamp';
import { selectIsInterrupted, type PlaybackStore } from '@/store/playback-store';
import { useSettingsStore } from '@/store/settings-store';

const TIME_UPDATE_INTERVAL_SEC = 0.1;
// Android's defaults, 20 s and 2 s, waste data on skipped episodes and delay the first frame.
const BUFFER_OPTIONS = { preferredForwardBufferDuration: 8, minBufferForPlayback: 0.5 };

/** Creates a paused player that preloads `source`. Returns the function that releases it. */
export function attachPlayer(playback: PlaybackStore, source: VideoSource, isLooping: boolean) {
  const player = createVideoPlayer(source);
  player.loop = isLooping;
  player.bufferOptions = BUFFER_OPTIONS;
  player.allowsExternalPlayback = false;
  // By default, an Android player that has never played keeps the screen on too.
  player.keepScreenOnWhilePlaying = false;
  // iOS's default mode stops other apps' audio even while the video is muted.
  player.audioMixingMode = 'auto';
  player.muted = useSettingsStore.getState().isMuted;

  const unsubscribeFromSettings = useSettingsStore.subscribe(({ isMuted }) => {
    player.muted = isMuted;
  });
  const subscriptions = [
    player.addListener('statusChange', ({ status }) => playback.setState({ status })),
    player.addListener('playingChange', ({ isPlaying }) => playback.setState({ isPlaying })),
    player.addListener('timeUpdate', ({ currentTime }) => {
      const { isStarted, status } = playback.getState();
      // Until the source has loaded, iOS reports 0 instead of the requested position.
      if (isStarted && status === 'readyToPlay') playback.setState({ positionSec: currentTime });
    }),
    player.addListener('playToEnd', () => {
      if (isLooping) playback.setState(({ loopCount }) => ({ loopCount: loopCount + 1 }));
      else playback.setState({ hasEnded: true });
    }),
  ];
  playback.setState({ player, status: 'loading' });

  return () => {
    unsubscribeFromSettings();
    subscriptions.forEach((subscription) => subscription.remove());
    stopPlayback(playback);
    playback.setState({ player: null, status: 'idle', isPlaying: false, hasFirstFrame: false });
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
  player.keepScreenOnWhilePlaying = true;
  player.play();
  playback.setState({ isStarted: true });
}

export function stopPlayback(playback: PlaybackStore): void {
  const { player } = playback.getState();
  if (!player) return;
  playback.setState({ isStarted: false });
  player.pause();
  player.keepScreenOnWhilePlaying = false;
  // Android emits timeUpdate while paused too.
  player.timeUpdateEventInterval = 0;
}

export function togglePause(playback: PlaybackStore): void {
  const state = playback.getState();
  if (!state.player || state.status === 'error') return;
  if (selectIsInterrupted(state)) state.player.play();
  else playback.setState({ isPaused: !state.isPaused });
}

export function setScrubbing(playback: PlaybackStore, isScrubbing: boolean): void {
  const { player } = playback.getState();
  if (player) player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
  playback.setState({ isScrubbing });
}
