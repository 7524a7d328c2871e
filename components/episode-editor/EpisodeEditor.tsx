import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PhotoAccessNotice from '@/components/media/PhotoAccessNotice';
import Button from '@/components/ui/Button';
import FormLayout from '@/components/ui/FormLayout';
import { useEpisodeDeletion } from '@/hooks/episode-editor/use-episode-deletion';
import { useEpisodeForm } from '@/hooks/episode-editor/use-episode-form';
import { useVideoSelection } from '@/hooks/episode-editor/use-video-selection';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
import type { EpisodeDetails } from '@/services/episode-form';
import type { Episode } from '@/types/api';
import DeleteEpisodeRow from './DeleteEpisodeRow';
import EditorFooter from './EditorFooter';
import EpisodeFields from './EpisodeFields';
import EpisodeVideo from './EpisodeVideo';
import ModerationNotice from './ModerationNotice';
import ReleaseTimeRow from './ReleaseTimeRow';
import SubtitlesRow from './SubtitlesRow';

interface EpisodeEditorProps {
  /** Undefined until a new episode's video is picked. */
  episode: Episode | undefined;
  /** The episode's details, or the suggested ones for a new episode. */
  savedDetails: EpisodeDetails;
  /** Resolves to the episode that a picked video belongs to, and creates it if necessary. */
  ensureEpisode: (details: EpisodeDetails) => Promise<Episode>;
}

export default function EpisodeEditor({
  episode,
  savedDetails,
  ensureEpisode,
}: EpisodeEditorProps) {
  const { t } = useTranslation();
  const form = useEpisodeForm(savedDetails);
  const selection = useVideoSelection(form, ensureEpisode);
  const deletion = useEpisodeDeletion();
  useDiscardPrompt(form.hasChanges, deletion.status);

  const footer = episode ? (
    <EditorFooter episode={episode} form={form} />
  ) : (
    <Button label={t('episodeEditor.publish')} disabled />
  );

  return (
    <FormLayout footer={footer}>
      {episode && <ModerationNotice state={episode.moderationState} />}
      <EpisodeVideo episode={episode} selection={selection} />
      {selection.isAccessDenied && <PhotoAccessNotice />}
      <EpisodeFields form={form} />
      <View style={styles.rows}>
        <SubtitlesRow episode={episode} />
        <ReleaseTimeRow episode={episode} form={form} />
        {episode && (
          <DeleteEpisodeRow
            episode={episode}
            isBusy={deletion.status === 'pending'}
            onPress={() => deletion.confirmDeletion(episode)}
          />
        )}
      </View>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 8 },
});
