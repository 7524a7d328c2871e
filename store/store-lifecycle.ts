import type { StoreApi } from 'zustand';
import { useFeedCacheStore } from './feed-cache-store';
import { useFeedExclusionStore } from './feed-exclusion-store';
import { useReactionStore } from './reaction-store';
import { useRecentSearchStore } from './recent-search-store';
import { useSessionStore } from './session-store';
import { useSettingsStore } from './settings-store';
import { useUploadStore } from './upload-store';
import { useWatchEventStore } from './watch-event-store';

export async function hydrateStores(): Promise<void> {
  const stores = [
    useSettingsStore,
    useSessionStore,
    useFeedCacheStore,
    useRecentSearchStore,
    useUploadStore,
    useWatchEventStore,
  ];
  await Promise.all(stores.map((store) => store.persist.rehydrate()));
}

export function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Resets everything that belongs to an account. Settings belong to the device. */
export function resetAccountStores(): void {
  resetStore(useSessionStore);
  resetStore(useFeedCacheStore);
  resetStore(useFeedExclusionStore);
  resetStore(useReactionStore);
  resetStore(useRecentSearchStore);
  resetStore(useUploadStore);
  resetStore(useWatchEventStore);
}
