import { useMutation } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import uniqueId from 'lodash/uniqueId';
import { useEffect, useMemo, useState } from 'react';
import { loadFeedPage } from '@/services/feed-entries';
import { queryClient } from '@/services/query-client';
import { useFeedCacheStore } from '@/store/feed-cache-store';
import { useFeedExclusionStore } from '@/store/feed-exclusion-store';
import { useNetworkStore } from '@/store/network-store';
import { useSessionStore } from '@/store/session-store';
import type { FeedTab } from '@/types/feed';
import { useFeedQuery } from './use-feed-query';

export type HomeFeed = ReturnType<typeof useHomeFeed>;

export function useHomeFeed(tab: FeedTab, isEnabled: boolean) {
  // Each load from the first page has its own query, and its own pager.
  const [loadId, setLoadId] = useState(() => uniqueId());
  const { query, loadNextPage } = useFeedQuery(
    ['feed', loadId],
    (cursor) => loadFeedPage(tab, cursor),
    isEnabled,
  );

  const isOnline = useNetworkStore((state) => state.isOnline);
  const hasFailed = query.failureCount > 0 || query.errorUpdateCount > 0;
  const needsCache = tab === 'foryou' && !query.data && (!isOnline || hasFailed);
  const cachedItems = useFeedCacheStore(({ items }) =>
    needsCache && items.length > 0 ? items : undefined,
  );

  const exclusions = useFeedExclusionStore();
  const allItems = query.data ?? cachedItems;
  const items = useMemo(
    () =>
      uniqBy(allItems, 'id').filter(
        ({ id, series }) => !exclusions[id] && !exclusions[series.owner.id],
      ),
    [allItems, exclusions],
  );

  useEffect(
    () =>
      useSessionStore.subscribe((session, previousSession) => {
        if (previousSession.token && !session.token) setLoadId(uniqueId());
      }),
    [],
  );

  const refreshMutation = useMutation({
    async mutationFn() {
      const { token } = useSessionStore.getState();
      const page = await loadFeedPage(tab);
      if (token !== useSessionStore.getState().token) return;
      const nextLoadId = uniqueId();
      queryClient.setQueryData(['feed', nextLoadId], { pages: [page], pageParams: [undefined] });
      setLoadId(nextLoadId);
    },
  });

  return {
    tab,
    query,
    items,
    isCached: cachedItems !== undefined,
    pagerKey: cachedItems ? 'cache' : loadId,
    isRefreshing: refreshMutation.isPending,
    loadNextPage,
    /** Keeps the loaded items until the new first page arrives. */
    refreshItems: () => {
      if (!refreshMutation.isPending) refreshMutation.mutate();
    },
    discardItems: () => setLoadId(uniqueId()),
  };
}
