import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import RemoteImage from '@/components/ui/RemoteImage';
import Touchable from '@/components/ui/Touchable';
import { openSeries } from '@/services/navigation';
import type { Series } from '@/types/api';
import SeriesStatusBadge from './SeriesStatusBadge';

interface SeriesSummaryCardProps {
  series: Series;
}

/** Opens the series as viewers see it. */
export default function SeriesSummaryCard({ series }: SeriesSummaryCardProps) {
  const { t } = useTranslation();
  const episodes = t('common.episodeCount', { count: series.episodeCount });
  const likes = t('common.likeCount', { count: series.likeCount });

  return (
    <Card>
      <Touchable onPress={() => openSeries(series.id)} style={styles.target}>
        <RemoteImage image={series.cover} style={styles.cover} />
        <View style={styles.text}>
          <SeriesStatusBadge status={series.status} />
          <AppText variant="section" numberOfLines={3}>
            {series.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {series.owner.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {series.status === 'published' ? `${episodes} · ${likes}` : t('studio.draftHint')}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingRight: 12 },
  cover: { width: 102, minHeight: 136, alignSelf: 'stretch' },
  text: { flex: 1, alignItems: 'flex-start', gap: 4, paddingVertical: 12 },
});
