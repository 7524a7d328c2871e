import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import SeriesGridScreen from '@/components/catalog/SeriesGridScreen';
import { useDiscoverySeries } from '@/hooks/search/use-search-queries';

export default function DiscoveryListScreen() {
  const { t } = useTranslation();
  const list = useLocalSearchParams().list === 'trending' ? 'trending' : 'new';
  const query = useDiscoverySeries(list);

  return (
    <SeriesGridScreen
      title={t(`search.lists.${list}.title`)}
      query={query}
      emptyMessage={t(`search.lists.${list}.emptyMessage`)}
    />
  );
}
