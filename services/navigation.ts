import { router } from 'expo-router';
import { useSessionStore } from '@/store/session-store';
import type { ProfileSummary } from '@/types/api';

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openSeries(seriesId: string): void {
  router.push(`/series/${seriesId}`);
}

/** Opens the series feed at this episode. */
export function openEpisode(episodeId: string): void {
  router.push(`/episodes/${episodeId}`);
}

export function openProfile({ type, id }: Pick<ProfileSummary, 'type' | 'id'>): void {
  router.push(type === 'creator' ? `/creators/${id}` : `/productions/${id}`);
}

/** Signed out, this opens the sign-in screen and discards `action`. */
export function requireSignIn(action: () => void): void {
  if (useSessionStore.getState().token) action();
  else router.navigate('/sign-in');
}
