import { MutationCache, QueryClient } from '@tanstack/react-query';
import { isTransientError } from './api-error';
import { showErrorToast } from './toast';

const STALE_TIME_MS = 5000;
const MAX_RETRY_COUNT = 1;

export const queryClient: QueryClient = new QueryClient({
  // A write marks every query as stale. The focused screen refetches at once, the others on focus.
  mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // By default a mutation waits for a connection. It must fail, so that the user sees the result.
    mutations: { networkMode: 'always', onError: showErrorToast },
  },
});
