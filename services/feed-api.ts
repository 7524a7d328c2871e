import type { FeedTab } from '@/types/feed';
import { api, getBody } from './api-client';

export function getFeed(tab: FeedTab, cursor?: string) {
  return api.GET('/feed', { params: { query: { tab, cursor } } }).then(getBody);
}

export function getSubtitleTrack(episodeId: string, language: string) {
  return api
    .GET('/episodes/{episodeId}/subtitles/{language}', {
      params: { path: { episodeId, language } },
    })
    .then(getBody);
}
