import { getCreator, getProduction } from '@/services/profile-api';
import {
  getEpisode,
  getSeries,
  listRelatedSeries,
  listSeriesEpisodes,
} from '@/services/series-api';
import { usePagedQuery } from './use-paged-query';
import { useScreenQuery } from './use-screen-query';

export function useSeries(seriesId: string) {
  return useScreenQuery({ queryKey: ['series', seriesId], queryFn: () => getSeries(seriesId) });
}

/** The public episodes, by number. */
export function useSeriesEpisodes(seriesId: string) {
  return usePagedQuery({
    queryKey: ['series', seriesId, 'episodes'],
    fetchPage: (cursor) => listSeriesEpisodes(seriesId, cursor),
  });
}

export function useRelatedSeries(seriesId: string) {
  return usePagedQuery({
    queryKey: ['series', seriesId, 'related'],
    fetchPage: () => listRelatedSeries(seriesId),
  });
}

export function useEpisode(episodeId: string) {
  return useScreenQuery({ queryKey: ['episode', episodeId], queryFn: () => getEpisode(episodeId) });
}

export function useCreator(creatorId: string) {
  return useScreenQuery({ queryKey: ['creator', creatorId], queryFn: () => getCreator(creatorId) });
}

export function useProduction(productionId: string) {
  return useScreenQuery({
    queryKey: ['production', productionId],
    queryFn: () => getProduction(productionId),
  });
}
