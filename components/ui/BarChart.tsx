import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import AppText from './AppText';

const MIN_BAR_HEIGHT = 3;

export interface Bar {
  value: number;
  isHighlighted?: boolean;
  /** Shown under the bar, at the bar's width. */
  label?: string;
}

interface BarChartProps {
  bars: Bar[];
  /** Describes the whole chart to screen readers. */
  label: string;
  /** The height of the tallest bar. */
  height?: number;
}

export default function BarChart({ bars, label, height = 64 }: BarChartProps) {
  const { colors } = useTheme();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));

  function getBarStyle({ value, isHighlighted }: Bar) {
    return {
      height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height),
      backgroundColor: isHighlighted ? colors.accentText : `${colors.accent}8C`,
    };
  }

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {bars.map((bar, index) => (
        <View key={index} style={styles.column}>
          <View style={[styles.track, { height }]}>
            <View style={[styles.bar, getBarStyle(bar)]} />
          </View>
          {bar.label !== undefined && (
            <AppText
              variant="caption"
              color={bar.isHighlighted ? 'textPrimary' : 'textSecondary'}
              align="center"
              numberOfLines={1}
            >
              {bar.label}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 3 },
  column: { flex: 1, gap: 8 },
  track: { alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '100%', maxWidth: 28, borderRadius: 3 },
});
