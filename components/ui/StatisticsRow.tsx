import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

interface StatisticsRowProps {
  statistics: { value: string; label: string }[];
  /** 'center' gives equal columns. 'start' spreads left-aligned figures from edge to edge. */
  align?: 'center' | 'start';
}

export default function StatisticsRow({ statistics, align = 'center' }: StatisticsRowProps) {
  const textAlign = align === 'center' ? align : undefined;

  return (
    <View style={styles.row}>
      {statistics.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles[align]}>
          <AppText variant="header" align={textAlign} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" align={textAlign}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  center: { flex: 1 },
  start: { flexShrink: 1 },
});
