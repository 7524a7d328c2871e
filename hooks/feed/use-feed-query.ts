import type { QueryKey } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { isTransientError } from '@/services/api-error';
import type { FeedEntry } from '@/types/feed';
import type { Page } from '@/types/page';

const RETRY_INTERVAL_MS = 5000;

/** A list that never refetches a loaded page, so it cannot reorder under the viewer. */
export function useFeedQuery(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<Page<FeedEntry>>,
  enabled = true,
) {
  const query = usePagedQuery({ queryKey, fetchPage, enabled, staleTime: 'static' });
  const { error, isEnabled, fetchNextPage } = query;

  // With no page loaded, fetchNextPage requests the first one.
  const loadNextPage = useCallback(() => fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);

  // No connectivity event tells when an unreachable server is back.
  useEffect(() => {
    if (!isEnabled || !isTransientError(error)) return;
    const timeoutId = setTimeout(loadNextPage, RETRY_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [error, isEnabled, loadNextPage]);

  return { query, loadNextPage };
}
