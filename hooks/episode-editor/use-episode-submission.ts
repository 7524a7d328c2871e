import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { publishEpisode } from '@/services/episode-api';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { cacheEpisode } from './use-editor-queries';
import type { EpisodeForm } from './use-episode-form';

/** Saving stays on the screen. Publishing saves too, and leaves it. */
export function useEpisodeSubmission(episodeId: string, form: EpisodeForm) {
  const { t } = useTranslation();
  const saving = useMutation({
    mutationFn: () => form.saveChanges(episodeId),
    onSuccess: () => showToast(t('episodeEditor.saved')),
    onError: form.showError,
  });
  const publishing = useMutation({
    mutationFn: () => form.saveChanges(episodeId).then(() => publishEpisode(episodeId)),
    onSuccess(episode) {
      cacheEpisode(episode);
      showToast(t(`episodeEditor.published.${episode.visibility}`, { number: episode.number }));
    },
    onError: form.showError,
  });

  // Leaving before the form has received the saved episode would open the discard prompt.
  const isFinished = publishing.isSuccess && !form.hasChanges;
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  return {
    saveEpisode: () => form.runIfValid(saving.mutate),
    publishEpisode: () => form.runIfValid(publishing.mutate),
    isSaving: saving.isPending,
    isPublishing: publishing.isPending,
  };
}
