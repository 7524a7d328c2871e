import { useTranslation } from 'react-i18next';
import CommandRow from '@/components/ui/CommandRow';
import { useSeries } from '@/hooks/use-catalog-queries';
import type { Episode } from '@/types/api';

interface DeleteEpisodeRowProps {
  episode: Episode;
  isBusy: boolean;
  onPress: () => void;
}

export default function DeleteEpisodeRow({ episode, ...rowProps }: DeleteEpisodeRowProps) {
  const { t } = useTranslation();
  const series = useSeries(episode.seriesId).data;
  const requiresOwner = episode.publishedAt !== null && series?.isOwner === false;

  return (
    <CommandRow
      {...rowProps}
      icon="trash-can-outline"
      title={t('episodeEditor.deletion.action')}
      isDestructive
      disabledReason={requiresOwner ? t('episodeEditor.deletion.ownerOnly') : undefined}
    />
  );
}
