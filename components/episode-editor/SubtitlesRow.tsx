import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CommandRow from '@/components/ui/CommandRow';
import MenuRow from '@/components/ui/MenuRow';
import { getLanguageName } from '@/constants/subtitle-languages';
import type { Episode } from '@/types/api';

interface SubtitlesRowProps {
  episode: Episode | undefined;
}

export default function SubtitlesRow({ episode }: SubtitlesRowProps) {
  const { t } = useTranslation();
  const rowProps = {
    icon: 'subtitles-outline',
    title: t('episodeEditor.subtitles.title'),
  } as const;

  if (!episode) {
    return (
      <CommandRow
        {...rowProps}
        isBusy={false}
        disabledReason={t('episodeEditor.subtitles.needsVideo')}
      />
    );
  }
  return (
    <MenuRow
      {...rowProps}
      description={
        episode.subtitleLanguages.map(getLanguageName).join(', ') ||
        t('episodeEditor.subtitles.none')
      }
      onPress={() => router.push(`/studio/episodes/${episode.id}/subtitles`)}
    />
  );
}
