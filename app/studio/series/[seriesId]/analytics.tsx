import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import SeriesAnalyticsReport from '@/components/analytics/SeriesAnalyticsReport';
import EditableSeriesGate from '@/components/studio/EditableSeriesGate';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';

export default function SeriesAnalyticsScreen() {
  const { t } = useTranslation();
  const { seriesId } = useLocalSearchParams<{ seriesId: string }>();

  return (
    <Screen>
      <ScreenHeader title={t('analytics.title')} />
      <EditableSeriesGate seriesId={seriesId}>
        {(series) => <SeriesAnalyticsReport series={series} />}
      </EditableSeriesGate>
    </Screen>
  );
}
