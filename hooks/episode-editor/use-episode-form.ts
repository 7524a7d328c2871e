import { zodResolver } from '@hookform/resolvers/zod';
import pick from 'lodash/pick';
import { useForm, useWatch } from 'react-hook-form';
import { updateEpisode } from '@/services/episode-api';
import {
  createFormValues,
  episodeFormSchema,
  parseFormValues,
  type EpisodeDetails,
} from '@/services/episode-form';
import { createFieldErrorHandler } from '@/services/forms';
import { cacheEpisode } from './use-editor-queries';

const FIELD_NAMES = episodeFormSchema.keyof().options;

export type EpisodeForm = ReturnType<typeof useEpisodeForm>;

/** When `savedDetails` changes, the fields that the creator has not edited follow it. */
export function useEpisodeForm(savedDetails: EpisodeDetails) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(episodeFormSchema),
    values: createFormValues(savedDetails),
    resetOptions: { keepDirtyValues: true },
  });
  const [number, title, visibility] = useWatch({
    control,
    name: ['number', 'title', 'visibility'],
  });
  const details = parseFormValues({ number, title, visibility });
  const changedNames = FIELD_NAMES.filter((name) => details[name] !== savedDetails[name]);
  const hasChanges = changedNames.length > 0;

  /** Sends only the changed fields, so that a teammate's edit of another field is kept. */
  async function saveChanges(episodeId: string): Promise<void> {
    if (hasChanges) cacheEpisode(await updateEpisode(episodeId, pick(details, changedNames)));
  }

  return {
    control,
    details,
    hasChanges,
    saveChanges,
    /** Calls `action` if the fields are valid, and shows their errors otherwise. */
    runIfValid: (action: () => unknown) => void handleSubmit(() => action())(),
    showError: createFieldErrorHandler(setError, { episode_number_taken: 'number' }),
  };
}
