import { useTranslation } from 'react-i18next';
import Chip from '@/components/ui/Chip';
import HorizontalRow from '@/components/ui/HorizontalRow';
import { clearRecentSearches } from '@/services/recent-searches';
import { useRecentSearchStore } from '@/store/recent-search-store';

interface RecentSearchesProps {
  onSelect: (query: string) => void;
}

export default function RecentSearches({ onSelect }: RecentSearchesProps) {
  const { t } = useTranslation();
  const queries = useRecentSearchStore((state) => state.queries);
  if (queries.length === 0) return null;

  return (
    <HorizontalRow
      title={t('search.recent')}
      action={{ label: t('search.clearRecent'), onPress: clearRecentSearches }}
    >
      {queries.map((query) => (
        <Chip key={query} icon="history" label={query} onPress={() => onSelect(query)} />
      ))}
    </HorizontalRow>
  );
}
