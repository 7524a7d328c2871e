import { api, getBody } from './api-client';
import { getTimeZone } from './time-zone';

export type LibraryListName = 'favorites' | 'liked' | 'history' | 'follows';

export function listLibraryItems(listName: LibraryListName, cursor?: string) {
  return listName === 'follows'
    ? api.GET('/me/follows', { params: { query: { cursor } } }).then(getBody)
    : api.GET('/library', { params: { query: { section: listName, cursor } } }).then(getBody);
}

export async function removeHistoryEntry(episodeId: string): Promise<void> {
  await api.DELETE('/history/{episodeId}', { params: { path: { episodeId } } });
}

export async function clearHistory(): Promise<void> {
  await api.DELETE('/history');
}

/** The days are those of the device's time zone. */
export function getWatchTime() {
  return api
    .GET('/me/watch-time', { params: { query: { timeZone: getTimeZone() } } })
    .then(getBody);
}
