import { useLocalSearchParams } from 'expo-router';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import SeriesGridScreen from '@/components/catalog/SeriesGridScreen';
import { useSeriesByTag } from '@/hooks/search/use-search-queries';

export default function TagScreen() {
  const { t } = useTranslation();
  const { tag } = useLocalSearchParams<{ tag: string }>();
  const query = useSeriesByTag(tag);

  return (
    <SeriesGridScreen
      title={upperFirst(tag)}
      query={query}
      emptyMessage={t('search.emptyTagMessage')}
    />
  );
}
