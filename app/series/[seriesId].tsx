import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EpisodeRow from '@/components/catalog/EpisodeRow';
import SeriesCarousel from '@/components/catalog/SeriesCarousel';
import { COVER_HEIGHT } from '@/components/series/SeriesCover';
import SeriesOverview from '@/components/series/SeriesOverview';
import SeriesSkeleton from '@/components/series/SeriesSkeleton';
import SeriesTitleBar from '@/components/series/SeriesTitleBar';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import QueryBanner from '@/components/ui/QueryBanner';
import QueryFallback from '@/components/ui/QueryFallback';
import Screen from '@/components/ui/Screen';
import { useRelatedSeries, useSeries, useSeriesEpisodes } from '@/hooks/use-catalog-queries';
import { useScrollThreshold } from '@/hooks/use-scroll-threshold';
import { isNotFoundError } from '@/services/api-error';
import { openEpisode } from '@/services/navigation';

const SOLID_TITLE_BAR_OFFSET = COVER_HEIGHT / 2;

export default function SeriesScreen() {
  const { t } = useTranslation();
  const { seriesId } = useLocalSearchParams<{ seriesId: string }>();
  const seriesQuery = useSeries(seriesId);
  const episodesQuery = useSeriesEpisodes(seriesId);
  const relatedQuery = useRelatedSeries(seriesId);
  const { isScrolled, handleScroll } = useScrollThreshold(SOLID_TITLE_BAR_OFFSET);
  const series = isNotFoundError(seriesQuery.error) ? undefined : seriesQuery.data;

  return (
    <Screen isFullBleed>
      <SeriesTitleBar series={series} isScrolled={isScrolled} />
      {series ? (
        <PagedList
          query={episodesQuery}
          hasBanner={false}
          header={
            <SeriesOverview
              series={series}
              banner={episodesQuery.data && <QueryBanner query={episodesQuery} />}
            />
          }
          renderItem={(episode) => (
            <EpisodeRow episode={episode} onPress={() => openEpisode(episode.id)} />
          )}
          emptyState={
            <EmptyState
              icon="filmstrip"
              title={t('series.noEpisodes')}
              message={t('series.noEpisodesMessage')}
            />
          }
          footer={
            <SeriesCarousel title={t('series.related')} seriesList={relatedQuery.data ?? []} />
          }
          onScroll={handleScroll}
          onRefresh={() => Promise.all([seriesQuery.refetch(), episodesQuery.refetch()])}
        />
      ) : (
        <QueryFallback query={seriesQuery} skeleton={<SeriesSkeleton />} />
      )}
    </Screen>
  );
}
