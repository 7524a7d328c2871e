import { useTranslation } from 'react-i18next';
import CommandRow from '@/components/ui/CommandRow';
import type { EpisodeForm } from '@/hooks/episode-editor/use-episode-form';
import type { Episode } from '@/types/api';
import ReleaseScheduler from './ReleaseScheduler';

interface ReleaseTimeRowProps {
  episode: Episode | undefined;
  form: EpisodeForm;
}

/** Only a ready episode can be scheduled. */
export default function ReleaseTimeRow({ episode, form }: ReleaseTimeRowProps) {
  const { t } = useTranslation();

  if (episode?.status === 'published') return null;
  if (episode?.status === 'ready') return <ReleaseScheduler episode={episode} form={form} />;
  return (
    <CommandRow
      icon="calendar-clock"
      title={t('episodeEditor.release.title')}
      isBusy={false}
      disabledReason={t('episodeEditor.release.needsReadyVideo')}
    />
  );
}
