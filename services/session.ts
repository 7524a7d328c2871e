import { useSessionStore } from '@/store/session-store';
import { resetAccountStores } from '@/store/store-lifecycle';
import type { Session } from '@/types/api';
import { queryClient } from './query-client';

export function startSession(session: Session): void {
  useSessionStore.setState(session);
  void queryClient.invalidateQueries();
}

/** Removes the account's data from the device, after a sign-out, a 401 or an account deletion. */
export function endSession(): void {
  resetAccountStores();
  // resetQueries would also refetch, without a token, the queries of screens that are unmounting.
  for (const query of queryClient.getQueryCache().findAll()) query.reset();
}
