import { useEffect } from 'react';
import type { PagedQuery } from '@/hooks/use-paged-query';
import type { FeedEntry } from '@/types/feed';

const MIN_REMAINING_COUNT = 4;

/** Keeps MIN_REMAINING_COUNT items ahead of the viewer. A page can be empty and still have a cursor. */
export function useFetchAhead(query: PagedQuery<FeedEntry>, remainingCount: number): void {
  const { hasNextPage, isEnabled, isError, dataUpdatedAt, fetchNextPage } = query;
  const shouldFetch = remainingCount < MIN_REMAINING_COUNT && hasNextPage && isEnabled && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, dataUpdatedAt, fetchNextPage]);
}
