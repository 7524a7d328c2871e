import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EditableEpisode from '@/components/episode-editor/EditableEpisode';
import SubtitleManager from '@/components/episode-editor/SubtitleManager';
import CreatorGate from '@/components/studio/CreatorGate';
import RowListSkeleton from '@/components/ui/RowListSkeleton';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import ScrollContent from '@/components/ui/ScrollContent';

export default function SubtitlesScreen() {
  const { t } = useTranslation();
  const { episodeId } = useLocalSearchParams<{ episodeId: string }>();
  const skeleton = (
    <ScrollContent>
      <RowListSkeleton rowCount={3} />
    </ScrollContent>
  );

  return (
    <Screen>
      <ScreenHeader title={t('episodeEditor.subtitles.title')} />
      <CreatorGate>
        <EditableEpisode episodeId={episodeId} skeleton={skeleton}>
          {(episode) => <SubtitleManager episode={episode} />}
        </EditableEpisode>
      </CreatorGate>
    </Screen>
  );
}
