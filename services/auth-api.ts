import { getLanguage } from '@/locales';
import { useSessionStore } from '@/store/session-store';
import type { User } from '@/types/api';
import { api, getBody } from './api-client';
import { endSession, startSession } from './session';

export async function sendSignInCode(email: string): Promise<void> {
  await api.POST('/auth/code', { body: { email, language: getLanguage() } });
}

export async function verifySignInCode(email: string, code: string): Promise<User> {
  const session = await api.POST('/auth/verify', { body: { email, code } }).then(getBody);
  startSession(session);
  return session.user;
}

/** Clears the device even when the server cannot be reached to revoke the token. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([api.POST('/auth/sign-out')]);
  endSession();
}

/** Ignores a response that arrives after its user has signed out. */
function storeUser(user: User): User {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
  return user;
}

export function refreshCurrentUser(): Promise<User> {
  return api.GET('/me').then(getBody).then(storeUser);
}

export function updateDisplayName(displayName: string): Promise<User> {
  return api.PUT('/me', { body: { displayName } }).then(getBody).then(storeUser);
}
