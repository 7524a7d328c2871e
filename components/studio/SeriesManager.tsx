import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import ListHeader from '@/components/ui/ListHeader';
import PagedList from '@/components/ui/PagedList';
import ScreenFooter from '@/components/ui/ScreenFooter';
import { useStudioEpisodes } from '@/hooks/studio/use-studio-queries';
import type { Series } from '@/types/api';
import SeriesSummaryCard from './SeriesSummaryCard';
import SeriesToolbar from './SeriesToolbar';
import StudioEpisodeRow from './StudioEpisodeRow';

interface SeriesManagerProps {
  series: Series;
}

export default function SeriesManager({ series }: SeriesManagerProps) {
  const { t } = useTranslation();
  const query = useStudioEpisodes(series.id);

  return (
    <>
      <PagedList
        query={query}
        hasBanner={false}
        header={
          <ListHeader title={t('series.episodes')}>
            <SeriesSummaryCard series={series} />
            <SeriesToolbar series={series} />
          </ListHeader>
        }
        renderItem={(episode) => <StudioEpisodeRow episode={episode} />}
        emptyState={
          <EmptyState
            icon="filmstrip"
            title={t('studio.noEpisodesTitle')}
            message={t('studio.noEpisodesMessage')}
          />
        }
      />
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('studio.newEpisode')}
          onPress={() => router.push(`/studio/episodes/new?seriesId=${series.id}`)}
        />
      </ScreenFooter>
    </>
  );
}
