import { createPersistedStore } from './create-persisted-store';

export const useWatchEventStore = createPersistedStore('watch-events', {});
