import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteEpisode } from '@/services/episode-api';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { requestConfirmation } from '@/store/confirmation-store';
import { removeUpload } from '@/store/upload-store';
import type { Episode } from '@/types/api';

export function useEpisodeDeletion() {
  const { t } = useTranslation();
  const { mutate, status } = useMutation({
    mutationFn: (episode: Episode) => deleteEpisode(episode.id),
    onSuccess(_result, { id, number }) {
      removeUpload(id);
      showToast(t('episodeEditor.deletion.done', { number }));
    },
  });

  // In an effect, so that the discard prompt has already seen `status`.
  useEffect(() => {
    if (status === 'success') navigateBack();
  }, [status]);

  function confirmDeletion(episode: Episode) {
    requestConfirmation({
      title: t('episodeEditor.deletion.title', { number: episode.number }),
      message: t(`episodeEditor.deletion.${episode.publishedAt ? 'releasedMessage' : 'message'}`),
      confirmLabel: t('common.actions.delete'),
      onConfirm: () => mutate(episode),
    });
  }

  return { confirmDeletion, status };
}
