import type { User } from '@/types/api';
import { createPersistedStore } from './create-persisted-store';

interface SessionState {
  token: string | null;
  user: User | null;
}

export const useSessionStore = createPersistedStore<SessionState>('session', {
  token: null,
  user: null,
});
