import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import Thumbnail from '@/components/ui/Thumbnail';
import { useEpisodeStatus } from '@/hooks/uploads/use-episode-status';
import type { StudioSeries } from '@/types/api';
import SeriesStatusBadge from './SeriesStatusBadge';

interface StudioSeriesRowProps {
  series: StudioSeries;
}

export default function StudioSeriesRow({ series }: StudioSeriesRowProps) {
  const { t } = useTranslation();
  const pendingStatus = useEpisodeStatus(series.pendingEpisode);
  const episodes =
    series.totalEpisodeCount === 0
      ? t('studio.noEpisodesTitle')
      : t('common.episodeCount', { count: series.totalEpisodeCount });
  const summary =
    series.owner.type === 'production' ? `${episodes} · ${series.owner.name}` : episodes;

  return (
    <ListRow
      leading={<Thumbnail image={series.cover} progressRatio={pendingStatus?.progressRatio} />}
      title={series.title}
      description={pendingStatus?.summary ?? summary}
      descriptionColor={pendingStatus?.color}
      accessory={<SeriesStatusBadge status={series.status} />}
      onPress={() => router.push(`/studio/series/${series.id}`)}
    />
  );
}
