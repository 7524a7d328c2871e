import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import type { EpisodeForm } from '@/hooks/episode-editor/use-episode-form';
import { useEpisodeSubmission } from '@/hooks/episode-editor/use-episode-submission';
import { useUploadStore } from '@/store/upload-store';
import type { Episode } from '@/types/api';

interface EditorFooterProps {
  episode: Episode;
  form: EpisodeForm;
}

export default function EditorFooter({ episode, form }: EditorFooterProps) {
  const { t } = useTranslation();
  const isUploading = useUploadStore((uploads) => episode.id in uploads);
  const { saveEpisode, publishEpisode, isSaving, isPublishing } = useEpisodeSubmission(
    episode.id,
    form,
  );
  const saveProps = { label: t('common.actions.save'), isBusy: isSaving, onPress: saveEpisode };

  if (episode.status === 'published') return <Button {...saveProps} disabled={!form.hasChanges} />;
  return (
    <>
      {(isUploading || episode.status === 'processing') && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t(`episodeEditor.footerHints.${isUploading ? 'uploading' : 'processing'}`)}
        </AppText>
      )}
      <View style={styles.buttons}>
        {form.hasChanges && (
          <Button
            {...saveProps}
            variant="secondary"
            disabled={isPublishing}
            style={styles.button}
          />
        )}
        <Button
          label={episode.scheduledAt ? t('episodeEditor.publishNow') : t('episodeEditor.publish')}
          disabled={episode.status !== 'ready'}
          isBusy={isPublishing}
          onPress={publishEpisode}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
