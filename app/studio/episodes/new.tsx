import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import NewEpisodeEditor from '@/components/episode-editor/NewEpisodeEditor';
import CreatorGate from '@/components/studio/CreatorGate';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';

export default function NewEpisodeScreen() {
  const { t } = useTranslation();
  const { seriesId } = useLocalSearchParams<{ seriesId: string }>();

  return (
    <Screen>
      <ScreenHeader title={t('episodeEditor.newTitle')} />
      <CreatorGate>
        <NewEpisodeEditor seriesId={seriesId} />
      </CreatorGate>
    </Screen>
  );
}
