import { useMutation } from '@tanstack/react-query';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useLibraryPicker } from '@/hooks/media/use-library-picker';
import { useNativeModules } from '@/hooks/use-native-modules';
import { ApiError } from '@/services/api-error';
import type { EpisodeDetails } from '@/services/episode-form';
import { showToast } from '@/services/toast';
import { VideoFileError } from '@/services/upload-files';
import { enqueueUpload } from '@/services/upload-service';
import { describeUploadError } from '@/services/upload-text';
import type { Episode } from '@/types/api';
import type { EpisodeForm } from './use-episode-form';

export interface VideoSelection {
  selectVideo: () => void;
  /** The picked video, when its episode could not be created. */
  unsentVideo: ImagePickerAsset | null;
  sendVideo: (asset: ImagePickerAsset) => void;
  isBusy: boolean;
  isAccessDenied: boolean;
}

/** Opens the picker, and uploads the video to the episode that `ensureEpisode` resolves to. */
export function useVideoSelection(
  form: EpisodeForm,
  ensureEpisode: (details: EpisodeDetails) => Promise<Episode>,
): VideoSelection {
  const nativeModules = useNativeModules();
  const { pickAsset, isPicking, isAccessDenied } = useLibraryPicker('videos');
  const mutation = useMutation({
    async mutationFn(asset: ImagePickerAsset) {
      const episode = await ensureEpisode(form.details);
      await enqueueUpload(nativeModules, episode.id, asset);
    },
    onError(error) {
      if (error instanceof VideoFileError) showToast(describeUploadError(error), 'error');
      else form.showError(error);
    },
  });

  async function pickAndUpload() {
    const asset = await pickAsset();
    if (asset) mutation.mutate(asset);
  }

  return {
    selectVideo: () => form.runIfValid(pickAndUpload),
    unsentVideo: mutation.isError && mutation.error instanceof ApiError ? mutation.variables : null,
    sendVideo: (asset) => form.runIfValid(() => mutation.mutate(asset)),
    isBusy: isPicking || mutation.isPending,
    isAccessDenied,
  };
}
