import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { cancelEpisodeSchedule, scheduleEpisode } from '@/services/episode-api';
import { showToast } from '@/services/toast';
import { cacheEpisode } from './use-editor-queries';
import type { EpisodeForm } from './use-episode-form';

/** Scheduling saves the form first, as publishing does. */
export function useReleaseSchedule(episodeId: string, form: EpisodeForm) {
  const { t } = useTranslation();
  const scheduling = useMutation({
    mutationFn: (releaseTime: Date) =>
      form.saveChanges(episodeId).then(() => scheduleEpisode(episodeId, releaseTime)),
    onSuccess(episode) {
      cacheEpisode(episode);
      showToast(t('episodeEditor.release.scheduled'));
    },
    onError: form.showError,
  });
  const cancellation = useMutation({
    mutationFn: () => cancelEpisodeSchedule(episodeId),
    onSuccess(episode) {
      cacheEpisode(episode);
      showToast(t('episodeEditor.release.canceled'));
    },
  });

  return {
    scheduleRelease: (releaseTime: Date) => form.runIfValid(() => scheduling.mutate(releaseTime)),
    cancelRelease: () => cancellation.mutate(),
    isSaving: scheduling.isPending || cancellation.isPending,
  };
}
