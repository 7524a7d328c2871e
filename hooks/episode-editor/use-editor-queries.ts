import { skipToken } from '@tanstack/react-query';
import { isStatusChanging } from '@/hooks/studio/use-studio-queries';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { queryClient } from '@/services/query-client';
import { getEpisode } from '@/services/series-api';
import { listStudioEpisodes } from '@/services/studio-api';
import type { FeedItem } from '@/types/api';

const POLLING_INTERVAL_MS = 1500;

export function useNextEpisodeNumber(seriesId: string) {
  return useScreenQuery({
    queryKey: ['studio', 'series', seriesId, 'nextNumber'],
    queryFn: () => listStudioEpisodes(seriesId).then((page) => page.nextNumber),
  });
}

/** Polls while the server is about to change the status. `episodeId` is null until it is created. */
export function useEditedEpisode(episodeId: string | null) {
  return useScreenQuery<FeedItem>({
    queryKey: ['episode', episodeId],
    queryFn: episodeId === null ? skipToken : () => getEpisode(episodeId),
    refetchInterval: ({ state }) =>
      state.data && isStatusChanging(state.data) ? POLLING_INTERVAL_MS : false,
  });
}

/** Shows the result of a write at once, without waiting for the refetch. */
export function cacheEpisode(episode: FeedItem): void {
  queryClient.setQueryData(['episode', episode.id], episode);
}
