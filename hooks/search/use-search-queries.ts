import { usePagedQuery } from '@/hooks/use-paged-query';
import { useScreenQuery } from '@/hooks/use-screen-query';
import {
  type DiscoveryList,
  getDiscovery,
  listDiscoverySeries,
  listSeriesByTag,
} from '@/services/discovery-api';
import { type ProfileSearchType, searchProfiles, searchSeries } from '@/services/search-api';

export function useSeriesSearch(query: string) {
  return usePagedQuery({
    queryKey: ['search', 'series', query],
    fetchPage: (cursor) => searchSeries(query, cursor),
    enabled: query !== '',
  });
}

export function useProfileSearch(type: ProfileSearchType, query: string) {
  return usePagedQuery({
    queryKey: ['search', type, query],
    fetchPage: (cursor) => searchProfiles(type, query, cursor),
    enabled: query !== '',
  });
}

export function useDiscovery() {
  return useScreenQuery({ queryKey: ['discovery'], queryFn: getDiscovery });
}

export function useDiscoverySeries(list: DiscoveryList) {
  return usePagedQuery({
    queryKey: ['discovery', list],
    fetchPage: (cursor) => listDiscoverySeries(list, cursor),
  });
}

export function useSeriesByTag(tag: string) {
  return usePagedQuery({
    queryKey: ['discovery', 'tags', tag],
    fetchPage: (cursor) => listSeriesByTag(tag, cursor),
  });
}
