import { act, screen, waitFor } from '@testing-library/react-native';
import { endSession } from '@/services/session';
import { useFeedCacheStore } from '@/store/feed-cache-store';
import { createPage } from '@/test/support/factories';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { fakeVideo } from '@/test/support/fake-expo-video';
import { fakeNativeModules } from '@/test/support/fake-native-modules';
import { renderApp, storeSession } from '@/test/support/render-app';
import { relaunchApp, setOnline } from './support/device';
import { swipeToPage } from './support/gestures';
import { getPlayer, getPlayingUrls, playVideo } from './support/player';
import { createFeedItems, renderFeed } from './support/render-feed';

const items = createFeedItems(10);

async function relaunchWithoutServer({ isOnline }) {
  await renderFeed(items);
  fakeApi.respondTo('getFeed', createErrorResponse(503, 'service_unavailable'));
  await setOnline(isOnline);
  const user = await relaunchApp();
  await screen.findByRole('button', { name: 'Retry' });
  return user;
}

it('caches the last 5 episodes that the viewer has seen', async () => {
  await renderFeed(items);

  for (let index = 1; index <= 7; index += 1) swipeToPage(index);

  expect(useFeedCacheStore.getState().items).toMatchObject(items.slice(3, 8));
});

describe('a launch with no connection', () => {
  it('shows the cached episodes under a banner', async () => {
    await relaunchWithoutServer({ isOnline: false });

    expect(screen.getByText('Series 0')).toBeVisible();
    expect(screen.getByText('You’re offline')).toBeVisible();
  });

  it('creates no player', async () => {
    await relaunchWithoutServer({ isOnline: false });

    expect(fakeVideo.players).toEqual([]);
  });

  it('checks the connection on Retry', async () => {
    const user = await relaunchWithoutServer({ isOnline: false });

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(fakeNativeModules.connectivity.refresh).toHaveBeenCalled();
  });

  it('plays a new feed on reconnect', async () => {
    await relaunchWithoutServer({ isOnline: false });
    fakeApi.respondTo('getFeed', createPage([items[9]]));

    await setOnline(true);

    await waitFor(() => expect(getPlayingUrls()).toEqual([items[9].videoUrl]));
  });

  it('says so when nothing is cached', async () => {
    await setOnline(false);

    await renderApp();

    expect(await screen.findByText('This loads as soon as you’re back online.')).toBeVisible();
  });
});

describe('a launch while the server is unreachable', () => {
  it('shows the cached episodes under a banner', async () => {
    await relaunchWithoutServer({ isOnline: true });

    expect(screen.getByText('Series 0')).toBeVisible();
    expect(screen.getByText('Can’t reach Hitokoma')).toBeVisible();
  });

  it('recovers without a tap when the server is back', async () => {
    await relaunchWithoutServer({ isOnline: true });

    fakeApi.respondTo('getFeed', createPage([items[9]]));

    await waitFor(() => expect(getPlayingUrls()).toEqual([items[9].videoUrl]), { timeout: 30_000 });
  });
});

describe('a connection that is lost during playback', () => {
  it('stops the video', async () => {
    await renderFeed(items);

    await setOnline(false);

    expect(getPlayingUrls()).toEqual([]);
  });

  it('resumes at the same position on reconnect', async () => {
    await renderFeed(items);
    playVideo(items[0], 8);
    await setOnline(false);

    await setOnline(true);

    expect(getPlayer(items[0])).toMatchObject({ currentTime: 8, playing: true });
  });
});

it('keeps nothing of an account’s feed after sign-out', async () => {
  storeSession();
  await renderFeed(items);
  await setOnline(false);

  await act(async () => endSession());

  expect(screen.queryByText('Series 0')).not.toBeOnTheScreen();
  expect(useFeedCacheStore.getState().items).toEqual([]);
});
