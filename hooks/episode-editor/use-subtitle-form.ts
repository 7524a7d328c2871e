import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import noop from 'lodash/noop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SUBTITLE_LIMITS } from '@/constants/media-limits';
import type { SubtitleEncoding } from '@/constants/subtitle-encodings';
import { getLanguageName, SUBTITLE_LANGUAGE_NAMES } from '@/constants/subtitle-languages';
import { useNativeModules } from '@/hooks/use-native-modules';
import { getLanguage, i18n } from '@/locales';
import { describeError, getErrorCode } from '@/services/api-error';
import { saveSubtitleTrack } from '@/services/subtitle-api';
import { showErrorToast, showToast } from '@/services/toast';
import type { Episode } from '@/types/api';

interface SubtitleFile {
  asset: DocumentPickerAsset;
  language: string;
  encoding: SubtitleEncoding;
}

/** The app's language, or else the first one that has no track. */
function suggestLanguage({ subtitleLanguages }: Episode): string {
  const candidates = [getLanguage(), ...Object.keys(SUBTITLE_LANGUAGE_NAMES)];
  return candidates.find((language) => !subtitleLanguages.includes(language)) ?? getLanguage();
}

function describeSubtitleError(error: unknown, encoding: SubtitleEncoding): string {
  switch (getErrorCode(error)) {
    case 'payload_too_large':
      return i18n.t('episodeEditor.subtitles.tooLarge', SUBTITLE_LIMITS);
    case 'subtitle_encoding_invalid':
      return i18n.t('episodeEditor.subtitles.wrongEncoding', { encoding });
    case 'validation_failed':
      return i18n.t('episodeEditor.subtitles.malformedTimestamp');
    default:
      return describeError(error);
  }
}

export function useSubtitleForm(episode: Episode) {
  const { t } = useTranslation();
  const { fileAccess } = useNativeModules();
  const [selectedLanguage, setSelectedLanguage] = useState<string | null>(null);
  const [encoding, setEncoding] = useState<SubtitleEncoding>('UTF-8');
  const upload = useMutation({
    async mutationFn(subtitle: SubtitleFile) {
      const file = await fileAccess.openFile(subtitle.asset.uri);
      return saveSubtitleTrack(episode.id, subtitle.language, file, subtitle.encoding);
    },
    onSuccess({ language }) {
      setSelectedLanguage(null);
      // A UTF-8 file decodes without an error in several other encodings, as the wrong text.
      setEncoding('UTF-8');
      showToast(t('episodeEditor.subtitles.saved', { language: getLanguageName(language) }));
    },
    // The error stays on the screen, in place of the default toast.
    onError: noop,
  });

  async function pickAndUpload(language: string) {
    // Neither system has a reliable media type for SRT or ASS, so every file is offered.
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    if (!asset) return;
    setSelectedLanguage(language);
    upload.mutate({ asset, language, encoding });
  }

  const language = selectedLanguage ?? suggestLanguage(episode);

  /** Also sends a file again that the previous encoding could not decode. */
  function selectEncoding(nextEncoding: SubtitleEncoding) {
    setEncoding(nextEncoding);
    if (upload.isError && getErrorCode(upload.error) === 'subtitle_encoding_invalid') {
      upload.mutate({ asset: upload.variables.asset, language, encoding: nextEncoding });
    }
  }

  return {
    language,
    encoding,
    selectLanguage: setSelectedLanguage,
    selectEncoding,
    selectFile: (trackLanguage: string) => void pickAndUpload(trackLanguage).catch(showErrorToast),
    isUploading: upload.isPending,
    failure: upload.isError
      ? {
          fileName: upload.variables.asset.name,
          message: describeSubtitleError(upload.error, upload.variables.encoding),
        }
      : null,
  };
}
