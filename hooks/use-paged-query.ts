import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Page } from '@/types/page';

const POLLING_INTERVAL_MS = 3000;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  /** With 'static', the list changes only by an explicit `refetch`. */
  staleTime?: number | 'static';
  /** The list is refetched periodically while this is true for any of its items. */
  needsPolling?: (item: Item) => boolean;
}

/** `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** useScreenQuery for a list with cursors. */
export function usePagedQuery<Item>({
  fetchPage,
  enabled = true,
  needsPolling = () => false,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }: { pageParam: string | undefined }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    refetchInterval: ({ state }) =>
      state.data && flattenPages(state.data).some(needsPolling) ? POLLING_INTERVAL_MS : false,
    enabled: enabled && isFocused,
  });
}
