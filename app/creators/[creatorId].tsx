import { useLocalSearchParams } from 'expo-router';
import CreditedSeriesCarousel from '@/components/profile/CreditedSeriesCarousel';
import PublicProfileScreen from '@/components/profile/PublicProfileScreen';
import { useOwnedSeries } from '@/hooks/profile/use-profile-series';
import { useCreator } from '@/hooks/use-catalog-queries';

export default function CreatorScreen() {
  const { creatorId } = useLocalSearchParams<{ creatorId: string }>();
  const profileQuery = useCreator(creatorId);
  const seriesQuery = useOwnedSeries('creator', creatorId);

  return (
    <PublicProfileScreen
      profileQuery={profileQuery}
      seriesQuery={seriesQuery}
      footer={<CreditedSeriesCarousel creatorId={creatorId} />}
    />
  );
}
