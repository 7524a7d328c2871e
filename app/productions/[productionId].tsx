import { useLocalSearchParams } from 'expo-router';
import PublicProfileScreen from '@/components/profile/PublicProfileScreen';
import { useOwnedSeries } from '@/hooks/profile/use-profile-series';
import { useProduction } from '@/hooks/use-catalog-queries';

export default function ProductionScreen() {
  const { productionId } = useLocalSearchParams<{ productionId: string }>();
  const profileQuery = useProduction(productionId);
  const seriesQuery = useOwnedSeries('production', productionId);

  return <PublicProfileScreen profileQuery={profileQuery} seriesQuery={seriesQuery} />;
}
