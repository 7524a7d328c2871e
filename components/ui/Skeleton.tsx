import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { ThemeContext, useTheme } from '@/hooks/use-theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  /** Empty Cards in the shape of the content that is loading. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export default function Skeleton({ children, style }: SkeletonProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  // At half opacity, a Card's own color is barely distinct from the background.
  const cardTheme = { ...theme, colors: { ...theme.colors, surface: theme.colors.surfaceRaised } };
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={t('common.states.loading')}
      style={[style, pulseStyle]}
    >
      <ThemeContext value={cardTheme}>{children}</ThemeContext>
    </Animated.View>
  );
}
