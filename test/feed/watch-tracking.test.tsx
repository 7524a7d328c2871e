import { screen, waitFor } from '@testing-library/react-native';
import { useWatchEventStore } from '@/store/watch-event-store';
import { createFeedItem } from '@/test/support/factories';
import { fakeApi } from '@/test/support/fake-api';
import { storeSession } from '@/test/support/render-app';
import { setAppState, setOnline } from './support/device';
import { swipeToPage } from './support/gestures';
import { playToEnd, playVideo, scrubTo } from './support/player';
import { renderFeed } from './support/render-feed';

const item = createFeedItem();

/** Unless a test gives recordWatchEvent a responder, every event stays in the queue. */
function getQueuedEvents() {
  return useWatchEventStore.getState().events;
}

async function watchEpisode(watchedSec, episode = item) {
  storeSession();
  const user = await renderFeed([episode]);
  playVideo(episode, watchedSec);
  return user;
}

it('sends one event when the viewer swipes away', async () => {
  fakeApi.respondTo('recordWatchEvent');
  await watchEpisode(12);

  swipeToPage(1);

  await waitFor(() =>
    expect(fakeApi.getRequests('recordWatchEvent')).toMatchObject([
      { body: { episodeId: item.id, watchedSec: 12, positionSec: 12 } },
    ]),
  );
});

it('does not count the time skipped by a seek', async () => {
  await watchEpisode(2);
  await scrubTo(item, 45);
  playVideo(item, 3);

  swipeToPage(1);

  expect(getQueuedEvents()).toMatchObject([{ watchedSec: 5, positionSec: 48 }]);
});

it('does not count the time repeated by a loop', async () => {
  await watchEpisode(1);
  playToEnd(item);
  playVideo(item, 10);

  swipeToPage(1);

  expect(getQueuedEvents()).toMatchObject([{ watchedSec: 60 }]);
});

it('reports the end as the position after a loop', async () => {
  await watchEpisode(1);
  playToEnd(item);
  playVideo(item, 10);

  swipeToPage(1);

  expect(getQueuedEvents()).toMatchObject([{ positionSec: 60 }]);
});

it('records a swipe away in under 3 s, which is a skip', async () => {
  await watchEpisode(1);

  swipeToPage(1);

  expect(getQueuedEvents()).toMatchObject([{ watchedSec: 1 }]);
});

it('records no skip before the first frame', async () => {
  storeSession();
  await renderFeed([item]);

  swipeToPage(1);

  expect(getQueuedEvents()).toEqual([]);
});

it('records no skip when the viewer opens another screen', async () => {
  const user = await watchEpisode(2.9);

  await user.press(screen.getByRole('tab', { name: 'Library' }));

  expect(getQueuedEvents()).toEqual([]);
});

it.each([
  ['3 s of an episode', 3, 60],
  ['90% of a 3 s episode', 2.8, 3],
])('records %s when the viewer opens another screen', async (_title, watchedSec, durationSec) => {
  const user = await watchEpisode(watchedSec, createFeedItem({ durationSec }));

  await user.press(screen.getByRole('tab', { name: 'Library' }));

  expect(getQueuedEvents()).toMatchObject([{ watchedSec }]);
});

it('records each visit to a page as its own event', async () => {
  await watchEpisode(4);
  swipeToPage(1);
  swipeToPage(0);
  playVideo(item, 5);

  swipeToPage(1);

  expect(getQueuedEvents()).toMatchObject([{ watchedSec: 4 }, { watchedSec: 5 }]);
});

it('records nothing for a signed-out viewer', async () => {
  await renderFeed([item]);
  playVideo(item, 12);

  swipeToPage(1);

  expect(getQueuedEvents()).toEqual([]);
});

it('stores the visit so far when the app enters the background', async () => {
  await watchEpisode(12);

  await setAppState('background');

  expect(getQueuedEvents()).toMatchObject([{ watchedSec: 12 }]);
});

it('sends one event for a visit that continues after the background', async () => {
  fakeApi.respondTo('recordWatchEvent');
  await watchEpisode(12);
  await setAppState('background');
  await setAppState('active');
  playVideo(item, 8);

  swipeToPage(1);

  await waitFor(() => expect(getQueuedEvents()).toEqual([]));
  expect(fakeApi.getRequests('recordWatchEvent')).toMatchObject([{ body: { watchedSec: 20 } }]);
});

it('sends an event that was queued offline on reconnect', async () => {
  await watchEpisode(12);
  await setOnline(false);
  swipeToPage(1);
  fakeApi.respondTo('recordWatchEvent');

  await setOnline(true);

  await waitFor(() => expect(getQueuedEvents()).toEqual([]));
  expect(fakeApi.getRequests('recordWatchEvent')).toMatchObject([{ body: { watchedSec: 12 } }]);
});
