import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useScreenQuery } from '@/hooks/use-screen-query';
import {
  getSeriesAnalytics,
  getStudioAnalytics,
  listStudioEpisodes,
  listStudioSeries,
} from '@/services/studio-api';
import type { Episode } from '@/types/api';

const RELEASE_POLLING_MINUTES = 5;

/** Whether the server is about to change the episode's status by itself. */
export function isStatusChanging({
  status,
  scheduledAt,
}: Pick<Episode, 'status' | 'scheduledAt'>): boolean {
  const isReleaseDue =
    scheduledAt !== null && differenceInMinutes(scheduledAt, Date.now()) < RELEASE_POLLING_MINUTES;
  return status === 'processing' || (status === 'ready' && isReleaseDue);
}

export function useStudioSeries() {
  return usePagedQuery({
    queryKey: ['studio', 'series'],
    fetchPage: listStudioSeries,
    needsPolling: ({ pendingEpisode }) =>
      pendingEpisode !== null && isStatusChanging(pendingEpisode),
  });
}

export function useStudioEpisodes(seriesId: string) {
  return usePagedQuery({
    queryKey: ['studio', 'series', seriesId, 'episodes'],
    fetchPage: (cursor: string | undefined) => listStudioEpisodes(seriesId, cursor),
    needsPolling: (episode) => isStatusChanging(episode),
  });
}

export function useStudioAnalytics() {
  return useScreenQuery({ queryKey: ['studio', 'analytics'], queryFn: getStudioAnalytics });
}

export function useSeriesAnalytics(seriesId: string) {
  return useScreenQuery({
    queryKey: ['studio', 'series', seriesId, 'analytics'],
    queryFn: () => getSeriesAnalytics(seriesId),
  });
}
