import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import SeriesGridScreen from '@/components/catalog/SeriesGridScreen';
import { useCreditedSeries } from '@/hooks/profile/use-profile-series';

export default function CreditedSeriesScreen() {
  const { t } = useTranslation();
  const { creatorId } = useLocalSearchParams<{ creatorId: string }>();
  const query = useCreditedSeries(creatorId);

  return (
    <SeriesGridScreen
      title={t('profile.creditedIn')}
      query={query}
      emptyMessage={t('profile.noCreditsMessage')}
    />
  );
}
