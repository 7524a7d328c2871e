import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import Icon from '@/components/ui/Icon';
import { ANIMATION_DURATION_MS, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { FEED_HEADER_HEIGHT } from './FeedHeaderBar';

// Below the distance at which the native pager claims a drag: 8 on Android, 10 on iOS.
const ACTIVATION_DISTANCE = 6;
const REFRESH_DISTANCE = 96;
const INDICATOR_TRAVEL = 24;

interface PullToRefreshAreaProps {
  isEnabled: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
  children: ReactNode;
}

/** RefreshControl needs a ScrollView, and the pager is not one. */
export default function PullToRefreshArea({
  isEnabled,
  isRefreshing,
  onRefresh,
  children,
}: PullToRefreshAreaProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pullRatio = useSharedValue(0);

  const pullGesture = Gesture.Pan()
    .withTestId('pull-to-refresh')
    .enabled(isEnabled)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetY(-ACTIVATION_DISTANCE)
    .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => pullRatio.set(Math.min(translationY / REFRESH_DISTANCE, 1)))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && translationY >= REFRESH_DISTANCE) scheduleOnRN(onRefresh);
      pullRatio.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  const pullStyle = useAnimatedStyle(() => {
    const ratio = isRefreshing ? 1 : Math.max(pullRatio.get(), 0);
    return {
      opacity: ratio,
      transform: [{ translateY: ratio * INDICATOR_TRAVEL }, { rotate: `${ratio * 360}deg` }],
    };
  });
  const indicatorStyle = {
    top: insets.top + FEED_HEADER_HEIGHT,
    backgroundColor: colors.surfaceRaised,
  };

  return (
    <GestureDetector gesture={pullGesture}>
      <View collapsable={false} style={styles.area}>
        {children}
        <Animated.View style={[styles.indicator, indicatorStyle, pullStyle]}>
          {isRefreshing ? (
            <ActivityIndicator aria-label={t('common.states.loading')} color={colors.accentText} />
          ) : (
            <Icon name="refresh" color="accentText" />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
