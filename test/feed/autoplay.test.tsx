import { fireEvent, screen } from '@testing-library/react-native';
import { fakeVideo } from '@/test/support/fake-expo-video';
import { setAppState } from './support/device';
import { dragPagerTo, emitPagerEvent, swipeToPage } from './support/gestures';
import { getPlayer, getPlayingUrls } from './support/player';
import { createFeedItems, renderFeed } from './support/render-feed';

const items = createFeedItems(4);

it('plays only the first episode at launch', async () => {
  await renderFeed(items);

  expect(getPlayingUrls()).toEqual([items[0].videoUrl]);
});

describe('during a swipe', () => {
  it('keeps playing a page that is still 80% visible', async () => {
    await renderFeed(items);

    dragPagerTo(0.2);

    expect(getPlayingUrls()).toEqual([items[0].videoUrl]);
  });

  it.each([0.21, 0.79])(
    'plays nothing at position %d, where no page is 80% visible',
    async (position) => {
      await renderFeed(items);

      dragPagerTo(position);

      expect(getPlayingUrls()).toEqual([]);
    },
  );

  it('plays the next page once it is 80% visible', async () => {
    await renderFeed(items);

    dragPagerTo(0.8);

    expect(getPlayingUrls()).toEqual([items[1].videoUrl]);
  });

  it('does not play a page that the pager selects before it is 80% visible', async () => {
    await renderFeed(items);
    dragPagerTo(0.1);

    emitPagerEvent('pageSelected', { position: 1 });

    expect(getPlayingUrls()).toEqual([items[0].videoUrl]);
  });
});

it('preloads the previous and the next episode', async () => {
  await renderFeed(items);

  swipeToPage(1);
  swipeToPage(2);

  expect(fakeVideo.players.map(({ uri }) => uri)).toEqual(
    items.slice(1).map(({ videoUrl }) => videoUrl),
  );
});

it('never has more than 3 players in 100 swipes', async () => {
  const manyItems = createFeedItems(102);
  await renderFeed(manyItems);

  for (let index = 1; index <= 100; index += 1) swipeToPage(index);

  expect(getPlayingUrls()).toEqual([manyItems[100].videoUrl]);
  expect(fakeVideo.maxPlayerCount).toBe(3);
});

it('lets only the playing episode keep the screen on', async () => {
  await renderFeed(items);

  swipeToPage(1);

  expect(fakeVideo.players.map((player) => player.keepScreenOnWhilePlaying)).toEqual([
    false,
    true,
    false,
  ]);
});

it('pauses when another tab is selected', async () => {
  const user = await renderFeed(items);

  await user.press(screen.getByRole('tab', { name: 'Library' }));

  expect(getPlayingUrls()).toEqual([]);
});

it('resumes with the same player on return from another tab', async () => {
  const user = await renderFeed(items);
  const player = getPlayer(items[0]);
  await user.press(screen.getByRole('tab', { name: 'Library' }));

  await user.press(screen.getByRole('tab', { name: 'Feed' }));

  expect(player.playing).toBe(true);
});

it('pauses while a sheet is open', async () => {
  const user = await renderFeed(items);

  await user.press(screen.getByRole('button', { name: 'More' }));

  expect(getPlayingUrls()).toEqual([]);
});

it('pauses in the background', async () => {
  await renderFeed(items);

  await setAppState('background');

  expect(getPlayingUrls()).toEqual([]);
});

it('resumes in the foreground', async () => {
  await renderFeed(items);
  await setAppState('background');

  await setAppState('active');

  expect(getPlayingUrls()).toEqual([items[0].videoUrl]);
});

it.each([
  ['next', 2],
  ['previous', 0],
])('moves by the screen reader action "%s"', async (actionName, expectedIndex) => {
  await renderFeed(items);
  swipeToPage(1);

  fireEvent(screen.getByRole('button', { name: 'Pause' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(getPlayingUrls()).toEqual([items[expectedIndex].videoUrl]);
});
