import { useNetworkStore } from '@/store/network-store';

/** Resolves after `delayMs` if the device is online then, and at once on a reconnect or an abort. */
export function waitForConnection(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      if (useNetworkStore.getState().isOnline) stopWaiting();
    }, delayMs);
    const unsubscribe = useNetworkStore.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) stopWaiting();
    });
    signal.addEventListener('abort', stopWaiting);
    if (signal.aborted) stopWaiting();

    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}

/** Also aborts `task` when the device goes offline, where a request would hang until its timeout. */
export async function runWhileOnline(
  task: (signal: AbortSignal) => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  const controller = new AbortController();
  const unsubscribe = useNetworkStore.subscribe(({ isOnline }) => {
    if (!isOnline) controller.abort();
  });
  try {
    await task(AbortSignal.any([signal, controller.signal]));
  } finally {
    unsubscribe();
  }
}
