import { api, getBody } from './api-client';

export function getSeries(seriesId: string) {
  return api.GET('/series/{seriesId}', { params: { path: { seriesId } } }).then(getBody);
}

export function listSeriesEpisodes(seriesId: string, cursor?: string) {
  return api
    .GET('/series/{seriesId}/episodes', { params: { path: { seriesId }, query: { cursor } } })
    .then(getBody);
}

export function listRelatedSeries(seriesId: string) {
  return api.GET('/series/{seriesId}/related', { params: { path: { seriesId } } }).then(getBody);
}

export function getEpisode(episodeId: string) {
  return api.GET('/episodes/{episodeId}', { params: { path: { episodeId } } }).then(getBody);
}
