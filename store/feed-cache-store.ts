import type { FeedItem } from '@/types/api';
import { createPersistedStore } from './create-persisted-store';

export const useFeedCacheStore = createPersistedStore<{ items: FeedItem[] }>('feed-cache', {
  items: [],
});
