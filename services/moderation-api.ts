import type { ModerationAction, ProfileSummary, ReportReason } from '@/types/api';
import { api, getBody } from './api-client';

export type BlockTarget = Pick<ProfileSummary, 'type' | 'id' | 'name'>;

interface Report {
  episodeId: string;
  reason: ReportReason;
  note: string;
}

export async function reportEpisode(body: Report): Promise<void> {
  await api.POST('/reports', { body });
}

/** Oldest report first. The id of a case is that of its episode. */
export async function listModerationCases(cursor?: string) {
  const page = await api.GET('/moderation/queue', { params: { query: { cursor } } }).then(getBody);
  return { ...page, items: page.items.map((item) => ({ ...item, id: item.episode.id })) };
}

export async function recordDecision(episodeId: string, action: ModerationAction): Promise<void> {
  await api.POST('/moderation/decisions', { body: { episodeId, action } });
}

export function listBlockedProfiles(cursor?: string) {
  return api.GET('/blocks', { params: { query: { cursor } } }).then(getBody);
}

export async function blockProfile({ type, id }: BlockTarget): Promise<void> {
  await api.POST('/blocks', { body: { targetType: type, targetId: id } });
}

export async function unblockProfile({ type, id }: BlockTarget): Promise<void> {
  await api.DELETE('/blocks', { params: { query: { targetType: type, targetId: id } } });
}
