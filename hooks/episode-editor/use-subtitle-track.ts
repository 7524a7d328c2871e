import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getLanguageName } from '@/constants/subtitle-languages';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { getSubtitleTrack } from '@/services/feed-api';
import { deleteSubtitleTrack } from '@/services/subtitle-api';
import { requestConfirmation } from '@/store/confirmation-store';

export function useSubtitleTrack(episodeId: string, language: string) {
  const { t } = useTranslation();
  const query = useScreenQuery({
    queryKey: ['episode', episodeId, 'subtitles', language],
    queryFn: () => getSubtitleTrack(episodeId, language),
  });
  const removal = useMutation({ mutationFn: () => deleteSubtitleTrack(episodeId, language) });

  function confirmRemoval() {
    requestConfirmation({
      title: t('episodeEditor.subtitles.removeTitle', { language: getLanguageName(language) }),
      message: t('episodeEditor.subtitles.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      onConfirm: () => removal.mutate(),
    });
  }

  return { cues: query.data?.cues, confirmRemoval, isRemoving: removal.isPending };
}
