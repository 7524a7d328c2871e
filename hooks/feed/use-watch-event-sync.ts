import { useEffect } from 'react';
import { flushWatchEvents } from '@/services/watch-event-queue';
import { useNetworkStore } from '@/store/network-store';
import { useIsForeground } from './use-is-foreground';

/** Sends the queued watch events at launch, on reconnect and on return to the foreground. */
export function useWatchEventSync(): void {
  const isOnline = useNetworkStore((state) => state.isOnline);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isOnline && isForeground) void flushWatchEvents();
  }, [isOnline, isForeground]);
}
