import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import BarChart from '@/components/ui/BarChart';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import StatisticsRow from '@/components/ui/StatisticsRow';
import { formatCount, formatPercent } from '@/services/format';
import type { StudioAnalytics } from '@/types/api';

export const ANALYTICS_CARD_HEIGHT = 170;

interface AnalyticsCardProps {
  analytics: StudioAnalytics;
}

export default function AnalyticsCard({ analytics }: AnalyticsCardProps) {
  const { t } = useTranslation();
  const { viewCount, completionRate, newFollowerCount, days } = analytics;
  const peakViewCount = Math.max(...days.map((day) => day.viewCount));

  return (
    <Card style={styles.card}>
      <View style={styles.captions}>
        <AppText variant="caption" color="textSecondary" style={styles.period}>
          {t('analytics.period')}
        </AppText>
        {days.some((day) => day.hasRelease) && (
          <>
            <Icon name="square-rounded" size={10} color="accentText" />
            <AppText variant="caption" color="textSecondary">
              {t('analytics.releaseDay')}
            </AppText>
          </>
        )}
      </View>
      <StatisticsRow
        align="start"
        statistics={[
          { label: t('analytics.views'), value: formatCount(viewCount) },
          { label: t('analytics.completion'), value: formatPercent(completionRate) },
          { label: t('analytics.followers'), value: `+${formatCount(newFollowerCount)}` },
        ]}
      />
      <BarChart
        label={t('analytics.chart', { peak: formatCount(peakViewCount) })}
        bars={days.map((day) => ({ value: day.viewCount, isHighlighted: day.hasRelease }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: ANALYTICS_CARD_HEIGHT, gap: 8, padding: 16 },
  captions: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  period: { flex: 1 },
});
