import type { EpisodeInput } from '@/types/api';
import { api, getBody } from './api-client';

export function createEpisode(seriesId: string, body: EpisodeInput) {
  return api
    .POST('/series/{seriesId}/episodes', { params: { path: { seriesId } }, body })
    .then(getBody);
}

export function updateEpisode(episodeId: string, body: EpisodeInput) {
  return api
    .PATCH('/episodes/{episodeId}', { params: { path: { episodeId } }, body })
    .then(getBody);
}

export async function deleteEpisode(episodeId: string): Promise<void> {
  await api.DELETE('/episodes/{episodeId}', { params: { path: { episodeId } } });
}

export function publishEpisode(episodeId: string) {
  return api
    .POST('/episodes/{episodeId}/publish', { params: { path: { episodeId } } })
    .then(getBody);
}

export function scheduleEpisode(episodeId: string, scheduledAt: Date) {
  return api
    .PUT('/episodes/{episodeId}/schedule', {
      params: { path: { episodeId } },
      body: { scheduledAt: scheduledAt.toISOString() },
    })
    .then(getBody);
}

export function cancelEpisodeSchedule(episodeId: string) {
  return api
    .DELETE('/episodes/{episodeId}/schedule', { params: { path: { episodeId } } })
    .then(getBody);
}
