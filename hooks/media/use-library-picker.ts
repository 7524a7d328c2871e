import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/toast';

type CropOptions = Pick<ImagePickerOptions, 'allowsEditing' | 'aspect'>;

/** `Compatible` converts a HEIC photo to JPEG. It would also transcode a video, ahead of the compressor. */
const REPRESENTATION_MODES = {
  images: RepresentationMode.Compatible,
  videos: RepresentationMode.Current,
};

/** Show a PhotoAccessNotice while `isAccessDenied` is true. */
export function useLibraryPicker(mediaType: 'images' | 'videos') {
  const { t } = useTranslation();
  const [isAccessDenied, setIsAccessDenied] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  /** Resolves to null when access is denied, the user cancels or the picker fails. */
  async function pickAsset(cropOptions?: CropOptions): Promise<ImagePickerAsset | null> {
    setIsPicking(true);
    try {
      const { granted } = await requestMediaLibraryPermissionsAsync();
      setIsAccessDenied(!granted);
      if (!granted) return null;

      const { assets } = await launchImageLibraryAsync({
        mediaTypes: [mediaType],
        preferredAssetRepresentationMode: REPRESENTATION_MODES[mediaType],
        shouldDownloadFromNetwork: true,
        ...cropOptions,
      });
      return assets?.[0] ?? null;
    } catch {
      showToast(t('account.photoAccess.pickFailed'), 'error');
      return null;
    } finally {
      setIsPicking(false);
    }
  }

  // `isPicking` stays true after the picker has closed, while the system copies or downloads the file.
  return { pickAsset, isPicking, isAccessDenied };
}
