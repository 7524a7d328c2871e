import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EditableEpisode from '@/components/episode-editor/EditableEpisode';
import EditorSkeleton from '@/components/episode-editor/EditorSkeleton';
import EpisodeEditor from '@/components/episode-editor/EpisodeEditor';
import CreatorGate from '@/components/studio/CreatorGate';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';

export default function EditEpisodeScreen() {
  const { t } = useTranslation();
  const { episodeId } = useLocalSearchParams<{ episodeId: string }>();

  return (
    <Screen>
      <ScreenHeader title={t('episodeEditor.editTitle')} />
      <CreatorGate>
        <EditableEpisode episodeId={episodeId} skeleton={<EditorSkeleton />}>
          {(episode) => (
            <EpisodeEditor
              episode={episode}
              savedDetails={episode}
              ensureEpisode={async () => episode}
            />
          )}
        </EditableEpisode>
      </CreatorGate>
    </Screen>
  );
}
