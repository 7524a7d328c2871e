import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '@/components/ui/AppText';
import EmptyState from '@/components/ui/EmptyState';
import ListHeader from '@/components/ui/ListHeader';
import PullToRefresh from '@/components/ui/PullToRefresh';
import QueryFallback from '@/components/ui/QueryFallback';
import RowListSkeleton from '@/components/ui/RowListSkeleton';
import ScrollContent from '@/components/ui/ScrollContent';
import { useSeriesAnalytics } from '@/hooks/studio/use-studio-queries';
import type { Series } from '@/types/api';
import AnalyticsCard, { ANALYTICS_CARD_HEIGHT } from './AnalyticsCard';
import EpisodeAnalyticsCard from './EpisodeAnalyticsCard';

interface SeriesAnalyticsReportProps {
  series: Series;
}

export default function SeriesAnalyticsReport({ series }: SeriesAnalyticsReportProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useSeriesAnalytics(series.id);

  if (!query.data) {
    const skeleton = (
      <ScrollContent>
        <RowListSkeleton rowCount={1} rowHeight={ANALYTICS_CARD_HEIGHT} />
        <RowListSkeleton rowCount={4} />
      </ScrollContent>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }

  return (
    <FlashList
      data={query.data.episodes}
      keyExtractor={(episode) => episode.id}
      renderItem={({ item }) => <EpisodeAnalyticsCard episode={item} />}
      ListHeaderComponent={
        <ListHeader title={t('analytics.byEpisode')}>
          <AppText variant="bodyStrong" color="textSecondary" numberOfLines={2}>
            {series.title}
          </AppText>
          <AnalyticsCard analytics={query.data} />
        </ListHeader>
      }
      ListEmptyComponent={
        <EmptyState
          icon="chart-bar"
          title={t('analytics.emptyTitle')}
          message={t('analytics.emptyMessage')}
        />
      }
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}
