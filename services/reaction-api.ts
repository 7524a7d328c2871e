import type { ProfileType } from '@/types/api';
import { api } from './api-client';

export type Reaction =
  | { kind: 'like'; targetType: 'episode' | ProfileType; targetId: string }
  | { kind: 'favorite' | 'follow'; targetType: 'series' | ProfileType; targetId: string };

const PATHS = { like: '/likes', favorite: '/favorites', follow: '/follows' } as const;

export async function addReaction({ kind, ...body }: Reaction): Promise<void> {
  await api.POST(PATHS[kind], { body });
}

export async function removeReaction({ kind, targetType, targetId }: Reaction): Promise<void> {
  // The branches differ in the target types that their paths accept.
  if (kind === 'like') await api.DELETE('/likes', { params: { query: { targetType, targetId } } });
  else await api.DELETE(PATHS[kind], { params: { query: { targetType, targetId } } });
}
