import { createPersistedStore } from './create-persisted-store';

export const useRecentSearchStore = createPersistedStore<{ queries: string[] }>('recent-searches', {
  queries: [],
});
