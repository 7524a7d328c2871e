import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EditableSeriesGate from '@/components/studio/EditableSeriesGate';
import SeriesManager from '@/components/studio/SeriesManager';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';

export default function SeriesManagerScreen() {
  const { t } = useTranslation();
  const { seriesId } = useLocalSearchParams<{ seriesId: string }>();

  return (
    <Screen>
      <ScreenHeader title={t('studio.manageSeries')} />
      <EditableSeriesGate seriesId={seriesId}>
        {(series) => <SeriesManager series={series} />}
      </EditableSeriesGate>
    </Screen>
  );
}
