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
  loopCount: number;
  /** The app has told the player to play. */
  isStarted: boolean;
  /** The player reports that it plays. */
  isPlaying: boolean;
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
    loopCount: 0,
    isStarted: false,
    isPlaying: false,
    isPaused: false,
    isScrubbing: false,
  }));
}

/** The system pauses a player when a call or another app takes the audio focus. */
export function selectIsInterrupted({ isStarted, status, isPlaying }: PlaybackState): boolean {
  return isStarted && status === 'readyToPlay' && !isPlaying;
}
