import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import StatisticsRow from '@/components/ui/StatisticsRow';
import { SCREEN_MARGIN } from '@/constants/theme';
import { formatShortEpisodeTitle } from '@/services/episode-title';
import { formatCount, formatPercent } from '@/services/format';
import type { EpisodeAnalytics } from '@/types/api';

interface EpisodeAnalyticsCardProps {
  episode: EpisodeAnalytics;
}

export default function EpisodeAnalyticsCard({ episode }: EpisodeAnalyticsCardProps) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <AppText variant="secondaryStrong" color="accentText" numberOfLines={2}>
        {formatShortEpisodeTitle(episode)}
      </AppText>
      <StatisticsRow
        align="start"
        statistics={[
          { label: t('analytics.views'), value: formatCount(episode.viewCount) },
          { label: t('analytics.finished'), value: formatPercent(episode.completionRate) },
          { label: t('analytics.likes'), value: formatCount(episode.likeCount) },
          { label: t('analytics.continued'), value: formatPercent(episode.continuationRate) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, marginHorizontal: SCREEN_MARGIN, marginBottom: 8, padding: 16 },
});
