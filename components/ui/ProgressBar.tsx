import * as Progress from '@rn-primitives/progress';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
}

export default function ProgressBar({ ratio, label }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(ratio * 100);
  return (
    <Progress.Root value={percent} aria-label={label}>
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        <Progress.Indicator
          style={{ flex: 1, width: `${percent}%`, backgroundColor: colors.accent }}
        />
      </View>
    </Progress.Root>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
