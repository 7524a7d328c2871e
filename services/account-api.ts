import { useSessionStore } from '@/store/session-store';
import type { Profile } from '@/types/api';
import type { ProfileInput } from '@/types/profile-input';
import { api, getBody } from './api-client';
import { endSession } from './session';

export async function registerCreator(input: ProfileInput): Promise<Profile> {
  const body = { ...input, acceptsTerms: true } as const;
  const profile = await api.POST('/creators', { body }).then(getBody);
  const { user } = useSessionStore.getState();
  if (user?.id === profile.id) useSessionStore.setState({ user: { ...user, isCreator: true } });
  return profile;
}

export function updateCreator(creatorId: string, body: ProfileInput): Promise<Profile> {
  return api
    .PATCH('/creators/{creatorId}', { params: { path: { creatorId } }, body })
    .then(getBody);
}

export async function deleteAccount(): Promise<void> {
  await api.DELETE('/me');
  endSession();
}
