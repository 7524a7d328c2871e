import type { WatchEvent } from '@/types/api';
import { createPersistedStore } from './create-persisted-store';

/** The watch events that the server has not acknowledged, oldest first. */
export const useWatchEventStore = createPersistedStore<{ events: Required<WatchEvent>[] }>(
  'watch-events',
  { events: [] },
);
