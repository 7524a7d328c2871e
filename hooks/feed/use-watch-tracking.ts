import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { WatchTracker } from '@/services/watch-tracker';
import type { PlaybackStore } from '@/store/playback-store';
import { useIsForeground } from './use-is-foreground';

interface WatchTrackingOptions {
  episodeId: string;
  isCurrent: boolean;
  isEnabled: boolean;
}

/** A visit lasts while the page is the current one of the focused screen. */
export function useWatchTracking(
  playback: PlaybackStore,
  { episodeId, isCurrent, isEnabled }: WatchTrackingOptions,
): void {
  const [tracker] = useState(() => new WatchTracker(episodeId, playback.getState().durationSec));
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isEnabled) return;
    return playback.subscribe(({ positionSec, seekCount, loopCount }, previous) => {
      if (loopCount > previous.loopCount) tracker.recordLoop();
      if (seekCount === previous.seekCount)
        tracker.recordPlayback(previous.positionSec, positionSec);
      else tracker.recordSeek(positionSec);
    });
  }, [playback, tracker, isEnabled]);

  useEffect(() => {
    if (!isCurrent) tracker.endVisit('swipe');
  }, [tracker, isCurrent]);

  useEffect(() => {
    if (isFocused) return () => tracker.endVisit('navigation');
  }, [tracker, isFocused]);

  useEffect(() => {
    if (!isForeground) tracker.suspendVisit();
  }, [tracker, isForeground]);
}
