import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon, { type IconName } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { formatCount, formatDuration } from '@/services/format';
import type { Series } from '@/types/api';

interface SeriesStatisticsProps {
  series: Series;
}

function renderStatistic(icon: IconName, text: string, label = text) {
  return (
    <View accessible aria-label={label} style={styles.statistic}>
      <Icon name={icon} size={16} />
      <AppText variant="secondaryStrong">{text}</AppText>
    </View>
  );
}

export default function SeriesStatistics({ series }: SeriesStatisticsProps) {
  const { t } = useTranslation();
  const { episodeCount, totalDurationSec, likeCount } = series;

  return (
    <Card style={styles.strip}>
      {renderStatistic('filmstrip', t('common.episodeCount', { count: episodeCount }))}
      {renderStatistic('clock-outline', formatDuration(totalDurationSec))}
      {renderStatistic(
        'heart',
        formatCount(likeCount),
        t('common.likeCount', { count: likeCount }),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: 12,
    padding: 8,
    borderRadius: RADIUS.button,
  },
  statistic: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
