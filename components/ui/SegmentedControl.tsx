import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, CONTROL_HEIGHT, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import AppText from './AppText';
import Card from './Card';
import Touchable from './Touchable';

interface SegmentedControlProps<Value extends string> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const selectedIndex = values.indexOf(selectedValue);
  const position = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: ANIMATION_DURATION_MS }),
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));

  return (
    <Card role="tablist" style={styles.track}>
      <Animated.View
        style={[styles.indicatorSlot, { width: `${100 / values.length}%` }, positionStyle]}
      >
        <View style={[styles.indicator, { backgroundColor: colors.surfaceRaised }]} />
      </Animated.View>
      {values.map((value) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onChange(value)}
          style={styles.segment}
        >
          <AppText
            variant="secondaryStrong"
            color={value === selectedValue ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {getLabel(value)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row' },
  indicatorSlot: { position: 'absolute', top: 0, bottom: 0, padding: 4 },
  indicator: { flex: 1, borderRadius: RADIUS.button },
  segment: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
});
