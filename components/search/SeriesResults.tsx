import SeriesGrid from '@/components/catalog/SeriesGrid';
import { useSeriesSearch } from '@/hooks/search/use-search-queries';
import NoMatches from './NoMatches';

interface SeriesResultsProps {
  query: string;
}

export default function SeriesResults({ query }: SeriesResultsProps) {
  const results = useSeriesSearch(query);
  return <SeriesGrid query={results} emptyState={<NoMatches query={query} />} />;
}
