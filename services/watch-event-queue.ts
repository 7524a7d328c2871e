import { useNetworkStore } from '@/store/network-store';
import { useWatchEventStore } from '@/store/watch-event-store';
import type { WatchEvent } from '@/types/api';
import { api } from './api-client';
import { isTransientError } from './api-error';
import { queryClient } from './query-client';

/** Not persisted, so the next launch sends a draft whose visit never ended. */
const draftEventIds = new Set<string>();
let isFlushing = false;

function removeEvent(eventId: string): void {
  useWatchEventStore.setState(({ events }) => ({
    events: events.filter(({ id }) => id !== eventId),
  }));
}

function storeEvent(event: Required<WatchEvent>): void {
  useWatchEventStore.setState(({ events }) => ({
    events: [...events.filter(({ id }) => id !== event.id), event],
  }));
}

function findSendableEvent(): Required<WatchEvent> | undefined {
  return useWatchEventStore.getState().events.find(({ id }) => !draftEventIds.has(id));
}

/** Stores `event` without sending it, because the server ignores a later event with the same id. */
export function saveDraftWatchEvent(event: Required<WatchEvent>): void {
  draftEventIds.add(event.id);
  storeEvent(event);
}

export function submitWatchEvent(event: Required<WatchEvent>): void {
  draftEventIds.delete(event.id);
  storeEvent(event);
  void flushWatchEvents();
}

/** Sends the queue in order. A transient error stops it, and any other error discards that event. */
export async function flushWatchEvents(): Promise<void> {
  if (isFlushing || !useNetworkStore.getState().isOnline) return;
  isFlushing = true;
  let hasSavedEvent = false;
  for (let event = findSendableEvent(); event; event = findSendableEvent()) {
    try {
      await api.POST('/watch-events', { body: event });
      hasSavedEvent = true;
    } catch (error) {
      if (isTransientError(error)) break;
    }
    removeEvent(event.id);
  }
  isFlushing = false;
  if (hasSavedEvent) void queryClient.invalidateQueries();
}
