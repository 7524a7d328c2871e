import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import BarChart from '@/components/ui/BarChart';
import Card from '@/components/ui/Card';
import { getWeekTotalSec } from '@/hooks/library/use-watch-time';
import { getLanguage } from '@/locales';
import { formatDuration } from '@/services/format';
import type { WatchTime } from '@/types/api';

interface WeekChartProps {
  watchTime: WatchTime;
}

export default function WeekChart({ watchTime }: WeekChartProps) {
  const { t } = useTranslation();
  const { days } = watchTime;
  const today = days.at(-1);
  const weekTotalSec = getWeekTotalSec(watchTime);
  const bars = days.map((day) => ({
    value: day.watchedSec,
    // `new Date` would read the date as UTC, which is the previous day west of Greenwich.
    label: parseISO(day.date).toLocaleDateString(getLanguage(), { weekday: 'short' }),
    isHighlighted: day === today,
  }));
  const chartLabel = bars.map(({ label, value }) => `${label} ${formatDuration(value)}`).join(', ');

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="secondary" color="textSecondary">
          {t('library.watchTime.lastWeek')}
        </AppText>
        <AppText variant="tabTitle">{formatDuration(weekTotalSec)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('library.watchTime.summary', {
            today: formatDuration(today?.watchedSec ?? 0),
            average: formatDuration(weekTotalSec / days.length),
          })}
        </AppText>
      </View>
      <BarChart bars={bars} label={chartLabel} height={160} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 24, padding: 16 },
});
