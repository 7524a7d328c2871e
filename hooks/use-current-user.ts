import { useSessionStore } from '@/store/session-store';
import type { User } from '@/types/api';

/** Null when signed out. */
export function useCurrentUser(): User | null {
  return useSessionStore((state) => state.user);
}
