import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import AppText from '@/components/ui/AppText';
import { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatTimecode } from '@/services/format';
import { seekTo, setScrubbing } from '@/services/playback';
import type { PlaybackState, PlaybackStore } from '@/store/playback-store';

const TRACK_HEIGHT = 3;
const SCRUBBING_TRACK_HEIGHT = 10;
// Below the distances at which the pager and the left swipe claim a drag.
const ACTIVATION_DISTANCE = 6;
const ACCESSIBILITY_STEP_SEC = 5;
const PROGRESS_TIMING = { duration: 120, easing: Easing.linear };

interface ScrubberProps {
  playback: PlaybackStore;
  /** The controls above the progress bar. They are hidden during a drag, which can start on them. */
  children: ReactNode;
}

function getProgressRatio({ positionSec, durationSec }: PlaybackState): number {
  return Math.min(positionSec / durationSec, 1);
}

export default function Scrubber({ playback, children }: ScrubberProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const hasPlayer = useStore(playback, (state) => state.player !== null);
  const isScrubbing = useStore(playback, (state) => state.isScrubbing);
  const durationSec = useStore(playback, (state) => state.durationSec);
  const elapsedSec = useStore(playback, (state) => Math.floor(state.positionSec));
  const progressRatio = useSharedValue(getProgressRatio(playback.getState()));

  useEffect(
    () =>
      playback.subscribe((state, previous) => {
        if (state.positionSec === previous.positionSec) return;
        const ratio = getProgressRatio(state);
        const isAdvancing = !state.isScrubbing && state.positionSec > previous.positionSec;
        progressRatio.set(isAdvancing ? withTiming(ratio, PROGRESS_TIMING) : ratio);
      }),
    [playback, progressRatio],
  );

  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progressRatio.get() }] }));
  const trackStyle = useAnimatedStyle(() => ({
    height: withTiming(isScrubbing ? SCRUBBING_TRACK_HEIGHT : TRACK_HEIGHT, {
      duration: ANIMATION_DURATION_MS,
    }),
  }));

  const dragGesture = Gesture.Pan()
    .withTestId('scrub')
    .enabled(hasPlayer)
    .hitSlop({ bottom: 0, height: MIN_TOUCH_SIZE })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .runOnJS(true)
    .onStart(() => setScrubbing(playback, true))
    .onUpdate(({ absoluteX }) => seekTo(playback, (absoluteX / width) * durationSec))
    .onEnd(() => setScrubbing(playback, false));

  function stepPosition({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const direction = actionName === 'increment' ? 1 : -1;
    seekTo(playback, elapsedSec + direction * ACCESSIBILITY_STEP_SEC);
  }

  const timeLabel = `${formatTimecode(elapsedSec)} / ${formatTimecode(durationSec)}`;
  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.container}>
        <View
          accessible
          role="slider"
          aria-label={t('feed.player.position')}
          aria-valuetext={timeLabel}
          aria-disabled={!hasPlayer}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={stepPosition}
          style={styles.target}
        >
          <Animated.View style={[{ backgroundColor: `${colors.textPrimary}40` }, trackStyle]}>
            <Animated.View
              style={[styles.fill, { backgroundColor: colors.textPrimary }, fillStyle]}
            />
          </Animated.View>
        </View>
        <View collapsable={false} style={[styles.controls, isScrubbing && styles.hidden]}>
          {children}
        </View>
        {isScrubbing && (
          <AppText variant="title" align="center" style={styles.time}>
            {timeLabel}
          </AppText>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'box-none' },
  controls: { pointerEvents: 'box-none' },
  hidden: { opacity: 0 },
  target: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
  },
  fill: { flex: 1, transformOrigin: 'left' },
  time: { position: 'absolute', bottom: 64, width: '100%', fontVariant: ['tabular-nums'] },
});
