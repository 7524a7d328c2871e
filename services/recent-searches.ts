import { useRecentSearchStore } from '@/store/recent-search-store';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Moves `query` to the front of the list. An empty query is ignored. */
export function saveRecentSearch(query: string): void {
  if (query === '') return;
  useRecentSearchStore.setState(({ queries }) => ({
    queries: [...new Set([query, ...queries])].slice(0, MAX_RECENT_SEARCH_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ queries: [] });
}
