import { api, getBody } from './api-client';

export function listNotifications(cursor?: string) {
  return api.GET('/notifications', { params: { query: { cursor } } }).then(getBody);
}

export function countUnreadNotifications() {
  return api.GET('/notifications/unread-count').then(getBody);
}

/** Marks all notifications when `ids` is undefined. */
export async function markNotificationsRead(ids: string[] | undefined): Promise<void> {
  await api.POST('/notifications/read', { body: { ids } });
}
