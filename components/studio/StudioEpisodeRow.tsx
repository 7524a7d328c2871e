import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import Thumbnail from '@/components/ui/Thumbnail';
import { useEpisodeStatus } from '@/hooks/uploads/use-episode-status';
import { formatShortEpisodeTitle } from '@/services/episode-title';
import { formatTimecode } from '@/services/format';
import type { Episode } from '@/types/api';

interface StudioEpisodeRowProps {
  episode: Episode;
}

export default function StudioEpisodeRow({ episode }: StudioEpisodeRowProps) {
  const { t } = useTranslation();
  const status = useEpisodeStatus(episode);

  function getStatistics() {
    if (episode.durationSec === null) return undefined;
    const duration = formatTimecode(episode.durationSec);
    const likes = t('common.likeCount', { count: episode.likeCount });
    return episode.publishedAt ? `${duration} · ${likes}` : duration;
  }

  return (
    <ListRow
      leading={<Thumbnail image={episode.poster} progressRatio={status.progressRatio} />}
      title={formatShortEpisodeTitle(episode)}
      description={status.label}
      descriptionColor={status.color}
      footnote={getStatistics()}
      accessory={<Icon name="chevron-right" color="textSecondary" />}
      onPress={() => router.push(`/studio/episodes/${episode.id}`)}
    />
  );
}
