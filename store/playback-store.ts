import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { createStore, type StoreApi } from 'zustand';

export interface PlaybackState {
  player: VideoPlayer | null;
  status: VideoPlayerStatus;
  hasFirstFrame: boolean;
  hasEnded: boolean;
  positionSec: number;
  durationSec: number;
  /** Distinguishes a seek from playback when `positionSec` changes. */
  seekCount: number;
  /** Paused by the viewer. */
  isPaused: boolean;
  isScrubbing: boolean;
}

export type PlaybackStore = StoreApi<PlaybackState>;

/** Each feed page has its own store, which keeps the position while the page has no player. */
export function createPlaybackStore(positionSec: number, durationSec: number): PlaybackStore {
  return createStore<PlaybackState>(() => ({
    player: null,
    status: 'idle',
    hasFirstFrame: false,
    hasEnded: false,
    positionSec,
    durationSec,
    seekCount: 0,
    isPaused: false,
    isScrubbing: false,
  }));
}
