import { api, getBody } from './api-client';

export type DiscoveryList = 'trending' | 'new';

export function getDiscovery() {
  return api.GET('/discovery').then(getBody);
}

export function listDiscoverySeries(list: DiscoveryList, cursor?: string) {
  return api.GET('/discovery/series', { params: { query: { list, cursor } } }).then(getBody);
}

export function listSeriesByTag(tag: string, cursor?: string) {
  return api
    .GET('/discovery/tags/{tag}', { params: { path: { tag }, query: { cursor } } })
    .then(getBody);
}
