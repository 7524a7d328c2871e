import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import FormLayout from '@/components/ui/FormLayout';
import Notice from '@/components/ui/Notice';
import SelectField from '@/components/ui/SelectField';
import { SUBTITLE_LIMITS } from '@/constants/media-limits';
import { SUBTITLE_ENCODINGS } from '@/constants/subtitle-encodings';
import { getLanguageName, SUBTITLE_LANGUAGE_NAMES } from '@/constants/subtitle-languages';
import { useSubtitleForm } from '@/hooks/episode-editor/use-subtitle-form';
import type { Episode } from '@/types/api';
import SubtitleTrackRow from './SubtitleTrackRow';

interface SubtitleManagerProps {
  episode: Episode;
}

export default function SubtitleManager({ episode }: SubtitleManagerProps) {
  const { t } = useTranslation();
  const form = useSubtitleForm(episode);

  function getReplacementHint(language: string) {
    return episode.subtitleLanguages.includes(language)
      ? t('episodeEditor.subtitles.replacesTrack')
      : undefined;
  }

  // The error is in the footer, so that it cannot be scrolled out of view.
  const footer = (
    <>
      {form.failure ? (
        <Notice
          icon="alert-circle-outline"
          color="danger"
          title={t('episodeEditor.subtitles.failed', { fileName: form.failure.fileName })}
          message={form.failure.message}
        />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('episodeEditor.subtitles.limits', SUBTITLE_LIMITS)}
        </AppText>
      )}
      <Button
        icon="file-upload-outline"
        label={t('episodeEditor.subtitles.chooseFile')}
        isBusy={form.isUploading}
        onPress={() => form.selectFile(form.language)}
      />
    </>
  );

  return (
    <FormLayout footer={footer}>
      {episode.subtitleLanguages.length > 0 && (
        <View style={styles.tracks}>
          {episode.subtitleLanguages.map((language) => (
            <SubtitleTrackRow
              key={language}
              episodeId={episode.id}
              language={language}
              onReplace={() => form.selectFile(language)}
            />
          ))}
        </View>
      )}
      <View style={styles.introduction}>
        <AppText variant="section" role="heading">
          {t('episodeEditor.subtitles.addTitle')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('episodeEditor.subtitles.addMessage')}
        </AppText>
      </View>
      <SelectField
        label={t('episodeEditor.subtitles.language')}
        hint={getReplacementHint(form.language)}
        values={Object.keys(SUBTITLE_LANGUAGE_NAMES)}
        selectedValue={form.language}
        getLabel={getLanguageName}
        getDescription={getReplacementHint}
        onChange={form.selectLanguage}
      />
      <SelectField
        label={t('episodeEditor.subtitles.encoding')}
        hint={t('episodeEditor.subtitles.encodingHint')}
        values={SUBTITLE_ENCODINGS}
        selectedValue={form.encoding}
        getLabel={(encoding) => encoding}
        getDescription={(encoding) => t(`episodeEditor.encodings.${encoding}`)}
        onChange={form.selectEncoding}
      />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  tracks: { gap: 8, marginBottom: 8 },
  introduction: { gap: 4 },
});
