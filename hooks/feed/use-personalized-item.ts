import { useCurrentUser } from '@/hooks/use-current-user';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { getEpisode } from '@/services/series-api';
import type { FeedItem } from '@/types/api';
import type { FeedEntry } from '@/types/feed';

/** A loaded feed stays after sign-in, so each of its entries is requested again when it is shown. */
export function usePersonalizedItem(entry: FeedEntry): FeedItem {
  const userId = useCurrentUser()?.id;
  const isStale = userId !== undefined && entry.wasLoadedSignedOut === true;
  const { data } = useScreenQuery({
    queryKey: ['feed-item', entry.id, userId],
    queryFn: () => getEpisode(entry.id),
    enabled: isStale,
    staleTime: 'static',
  });
  return isStale && data ? data : entry;
}
