import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Icon from '@/components/ui/Icon';

const HEART_SIZE = 104;
const DURATION_MS = 800;
const KEYFRAMES = [0, 0.15, 0.3, 0.7, 1];

interface DoubleTapHeartProps {
  x: number;
  y: number;
}

/** Animates once, when it mounts, and ends invisible. */
export default function DoubleTapHeart({ x, y }: DoubleTapHeartProps) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), KEYFRAMES, [0, 1, 1, 1, 0]),
    transform: [
      { translateY: interpolate(progress.get(), KEYFRAMES, [0, 0, 0, 0, -72]) },
      { scale: interpolate(progress.get(), KEYFRAMES, [0.4, 1.2, 1, 1, 1.4]) },
      { rotate: '-10deg' },
    ],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <Animated.View
      style={[styles.heart, { left: x - HEART_SIZE / 2, top: y - HEART_SIZE / 2 }, animatedStyle]}
    >
      <Icon name="heart" size={HEART_SIZE} color="like" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  heart: { position: 'absolute', pointerEvents: 'none' },
});
