import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import SeriesForm from '@/components/series-editor/SeriesForm';
import EditableSeriesGate from '@/components/studio/EditableSeriesGate';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useCurrentUser } from '@/hooks/use-current-user';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toast';

export default function EditSeriesScreen() {
  const { t } = useTranslation();
  const { seriesId } = useLocalSearchParams<{ seriesId: string }>();
  const user = useCurrentUser();

  function handleSaved() {
    showToast(t('common.form.saved'));
    navigateBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('studio.editSeries')} />
      <EditableSeriesGate seriesId={seriesId}>
        {(series) => user && <SeriesForm userId={user.id} series={series} onSaved={handleSaved} />}
      </EditableSeriesGate>
    </Screen>
  );
}
