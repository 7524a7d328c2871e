import { randomUUID } from 'node:crypto';
import { flushWatchEvents, saveDraftWatchEvent } from '@/services/watch-event-queue';
import { useNetworkStore } from '@/store/network-store';
import { useWatchEventStore } from '@/store/watch-event-store';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';

function createWatchEvent() {
  return {
    id: randomUUID(),
    episodeId: randomUUID(),
    watchedSec: 12,
    positionSec: 12,
    at: '2026-01-15T12:00:00.000Z',
  };
}

function getSentEvents() {
  return fakeApi.getRequests('recordWatchEvent').map(({ body }) => body);
}

const events = [createWatchEvent(), createWatchEvent()];

beforeEach(() => {
  useWatchEventStore.setState({ events });
  fakeApi.respondTo('recordWatchEvent');
});

it('sends each event once and in order, however often it is flushed', async () => {
  await Promise.all([flushWatchEvents(), flushWatchEvents()]);
  await flushWatchEvents();

  expect(getSentEvents()).toEqual(events);
});

it('sends nothing while offline', async () => {
  useNetworkStore.setState({ isOnline: false });

  await flushWatchEvents();

  expect(getSentEvents()).toEqual([]);
});

it('repeats an event with the same id after a transient error', async () => {
  const responses = [createErrorResponse(503, 'service_unavailable')];
  fakeApi.respondTo('recordWatchEvent', () => responses.shift());
  await flushWatchEvents();

  await flushWatchEvents();

  expect(getSentEvents()).toEqual([events[0], ...events]);
});

it('discards the event of a deleted episode and continues', async () => {
  const responses = [createErrorResponse(404, 'not_found')];
  fakeApi.respondTo('recordWatchEvent', () => responses.shift());

  await flushWatchEvents();

  expect(getSentEvents()).toEqual(events);
  expect(useWatchEventStore.getState().events).toEqual([]);
});

it('does not send the draft of a visit that has not ended', async () => {
  saveDraftWatchEvent(createWatchEvent());

  await flushWatchEvents();

  expect(getSentEvents()).toEqual(events);
});
