import type { SeriesInput } from '@/types/api';
import { api, getBody } from './api-client';
import { getTimeZone } from './time-zone';

/** The series of the creator and of their productions, newest first. */
export function listStudioSeries(cursor?: string) {
  return api.GET('/studio/series', { params: { query: { cursor } } }).then(getBody);
}

/** Episodes of every status, highest number first. */
export function listStudioEpisodes(seriesId: string, cursor?: string) {
  return api
    .GET('/studio/series/{seriesId}/episodes', {
      params: { path: { seriesId }, query: { cursor } },
    })
    .then(getBody);
}

export function createSeries(body: SeriesInput) {
  return api.POST('/series', { body }).then(getBody);
}

export function updateSeries(seriesId: string, body: Partial<SeriesInput>) {
  return api.PATCH('/series/{seriesId}', { params: { path: { seriesId } }, body }).then(getBody);
}

export async function deleteSeries(seriesId: string): Promise<void> {
  await api.DELETE('/series/{seriesId}', { params: { path: { seriesId } } });
}

export function getStudioAnalytics() {
  return api
    .GET('/studio/analytics', { params: { query: { timeZone: getTimeZone() } } })
    .then(getBody);
}

export function getSeriesAnalytics(seriesId: string) {
  return api
    .GET('/studio/series/{seriesId}/analytics', {
      params: { path: { seriesId }, query: { timeZone: getTimeZone() } },
    })
    .then(getBody);
}
