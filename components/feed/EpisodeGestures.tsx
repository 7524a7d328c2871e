import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useLike } from '@/hooks/use-reaction';
import { requireSignIn } from '@/services/navigation';
import { togglePause } from '@/services/playback';
import { selectIsInterrupted, type PlaybackStore } from '@/store/playback-store';
import type { FeedItem } from '@/types/api';
import DoubleTapHeart from './DoubleTapHeart';
import NextEpisodeHint from './NextEpisodeHint';

const DOUBLE_TAP_DELAY_MS = 200;
const MAX_TAP_DISTANCE = 10;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 80;
const SWIPE_VELOCITY = 800;

interface EpisodeGesturesProps {
  item: FeedItem;
  playback: PlaybackStore;
  isPreview: boolean;
  onScrollBy: (pageCount: number) => void;
  onOpenEpisode: (episodeId: string) => void;
}

/** A tap pauses, a double tap likes, and a left swipe opens the next episode. */
export default function EpisodeGestures({
  item,
  playback,
  isPreview,
  onScrollBy,
  onOpenEpisode,
}: EpisodeGesturesProps) {
  const { t } = useTranslation();
  const like = useLike('episode', item);
  const isPaused = useStore(playback, (state) => state.isPaused || selectIsInterrupted(state));
  const [heart, setHeart] = useState<{ key: number; x: number; y: number }>();
  const swipeRatio = useSharedValue(0);
  const nextEpisode = isPreview ? null : item.nextEpisode;

  function likeAtPoint({ x, y }: { x: number; y: number }) {
    setHeart({ key: (heart?.key ?? 0) + 1, x, y });
    if (!like.isActive) like.toggle();
  }

  const tap = Gesture.Tap()
    .withTestId('tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(() => togglePause(playback));
  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .enabled(!isPreview)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .runOnJS(true)
    .onStart((point) => requireSignIn(() => likeAtPoint(point)));
  const leftSwipe = Gesture.Pan()
    .withTestId('left-swipe')
    .enabled(nextEpisode !== null)
    .activeOffsetX(-SWIPE_ACTIVATION_DISTANCE)
    .failOffsetX(MAX_TAP_DISTANCE)
    .failOffsetY([-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE])
    .onUpdate(({ translationX }) => swipeRatio.set(-translationX / SWIPE_DISTANCE))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const isSwipe = -translationX >= SWIPE_DISTANCE || -velocityX >= SWIPE_VELOCITY;
      if (isCompleted && isSwipe && nextEpisode) scheduleOnRN(onOpenEpisode, nextEpisode.id);
      swipeRatio.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  const tapLabel = t(isPaused ? 'feed.player.play' : 'feed.player.pause');
  // A screen reader takes over the swipe gestures, so paging is also offered as actions.
  const actions = [
    { name: 'activate', label: tapLabel },
    { name: 'next', label: t('feed.player.next') },
    { name: 'previous', label: t('feed.player.previous') },
  ];

  function performAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') togglePause(playback);
    else onScrollBy(actionName === 'next' ? 1 : -1);
  }

  return (
    <GestureDetector gesture={Gesture.Race(leftSwipe, Gesture.Exclusive(doubleTap, tap))}>
      <View
        accessible
        role="button"
        aria-label={tapLabel}
        accessibilityActions={actions}
        onAccessibilityAction={performAction}
        style={StyleSheet.absoluteFill}
      >
        {nextEpisode && <NextEpisodeHint number={nextEpisode.number} swipeRatio={swipeRatio} />}
        {heart && <DoubleTapHeart key={heart.key} x={heart.x} y={heart.y} />}
      </View>
    </GestureDetector>
  );
}
