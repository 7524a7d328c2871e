import { Image } from 'expo-image';
import { useFeedCacheStore } from '@/store/feed-cache-store';
import { useSessionStore } from '@/store/session-store';
import type { FeedItem } from '@/types/api';
import type { FeedEntry, FeedTab } from '@/types/feed';
import type { Page } from '@/types/page';
import { getErrorCode } from './api-error';
import { getFeed } from './feed-api';

const CACHED_ITEM_COUNT = 5;

export async function loadEntries(request: Promise<Page<FeedItem>>): Promise<Page<FeedEntry>> {
  const wasLoadedSignedOut = !useSessionStore.getState().token;
  const { items, nextCursor } = await request;
  return { items: items.map((item) => ({ ...item, wasLoadedSignedOut })), nextCursor };
}

/** After an expired `cursor` the feed continues with a new first page, which can repeat items. */
export function loadFeedPage(tab: FeedTab, cursor?: string): Promise<Page<FeedEntry>> {
  const request = getFeed(tab, cursor).catch((error: unknown) => {
    if (getErrorCode(error) !== 'invalid_cursor') throw error;
    return getFeed(tab);
  });
  return loadEntries(request);
}

/** Saves the items last seen for an offline launch. Near the top, later items fill the cache. */
export function cacheRecentItems(items: FeedItem[], currentIndex: number): void {
  const endIndex = Math.max(currentIndex + 1, CACHED_ITEM_COUNT);
  const recentItems = items.slice(0, endIndex).slice(-CACHED_ITEM_COUNT);
  useFeedCacheStore.setState({ items: recentItems });
  void Image.prefetch(
    recentItems.flatMap(({ poster }) => poster?.url ?? []),
    'disk',
  );
}
