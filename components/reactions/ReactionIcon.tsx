import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Icon from '@/components/ui/Icon';

const ICONS = {
  like: { active: 'heart', inactive: 'heart-outline', color: 'like' },
  favorite: { active: 'bookmark', inactive: 'bookmark-outline', color: 'favorite' },
  follow: { active: 'bell-check', inactive: 'bell-plus-outline', color: 'accentText' },
} as const;

interface ReactionIconProps {
  kind: keyof typeof ICONS;
  isActive: boolean;
  size?: number;
  /** Draws the filled shape when inactive too, which is more legible over video. */
  isAlwaysFilled?: boolean;
}

/** Scales with a spring when it becomes active. In a recycled list cell, give it the target's id as `key`. */
export default function ReactionIcon({
  kind,
  isActive,
  size,
  isAlwaysFilled = false,
}: ReactionIconProps) {
  const { active, inactive, color } = ICONS[kind];
  const wasActiveRef = useRef(isActive);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isActive && !wasActiveRef.current) {
      scale.set(
        withSequence(
          withTiming(0.6, { duration: 50 }),
          withSpring(1, { duration: 200, dampingRatio: 0.35 }),
        ),
      );
    }
    wasActiveRef.current = isActive;
  }, [isActive, scale]);

  return (
    <Animated.View style={scaleStyle}>
      <Icon
        name={isActive || isAlwaysFilled ? active : inactive}
        size={size}
        color={isActive ? color : 'textPrimary'}
      />
    </Animated.View>
  );
}
