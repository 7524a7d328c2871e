import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import AnalyticsCard, { ANALYTICS_CARD_HEIGHT } from '@/components/analytics/AnalyticsCard';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import ListHeader from '@/components/ui/ListHeader';
import PagedList from '@/components/ui/PagedList';
import QueryBanner from '@/components/ui/QueryBanner';
import RowListSkeleton from '@/components/ui/RowListSkeleton';
import ScreenFooter from '@/components/ui/ScreenFooter';
import { useStudioAnalytics, useStudioSeries } from '@/hooks/studio/use-studio-queries';
import StudioSeriesRow from './StudioSeriesRow';

export default function StudioOverview() {
  const { t } = useTranslation();
  const seriesQuery = useStudioSeries();
  const analyticsQuery = useStudioAnalytics();
  const hasHeader = seriesQuery.isLoading || Boolean(seriesQuery.data?.length);

  const header = (
    <ListHeader title={t('studio.yourSeries')}>
      {analyticsQuery.data && <AnalyticsCard analytics={analyticsQuery.data} />}
      {analyticsQuery.isLoading && (
        <RowListSkeleton rowCount={1} rowHeight={ANALYTICS_CARD_HEIGHT} />
      )}
    </ListHeader>
  );

  return (
    <>
      {seriesQuery.data && <QueryBanner query={seriesQuery.error ? seriesQuery : analyticsQuery} />}
      <PagedList
        query={seriesQuery}
        hasBanner={false}
        header={hasHeader ? header : undefined}
        renderItem={(series) => <StudioSeriesRow series={series} />}
        emptyState={
          <EmptyState
            icon="movie-open-plus"
            title={t('studio.noSeriesTitle')}
            message={t('studio.noSeriesMessage')}
          />
        }
        onRefresh={() => Promise.all([seriesQuery.refetch(), analyticsQuery.refetch()])}
      />
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('studio.newSeries')}
          onPress={() => router.push('/studio/series/new')}
        />
      </ScreenFooter>
    </>
  );
}
