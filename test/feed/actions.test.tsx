import { act, screen, waitFor } from '@testing-library/react-native';
import { startSession } from '@/services/session';
import { createFeedItem, createUser } from '@/test/support/factories';
import { fakeApi } from '@/test/support/fake-api';
import { fakeNativeModules } from '@/test/support/fake-native-modules';
import { storeSession } from '@/test/support/render-app';
import { getPagerSelection, performGesture, swipeToPage } from './support/gestures';
import { getPlayingUrls } from './support/player';
import { createFeedItems, renderFeed, selectMoreAction } from './support/render-feed';

const [item, otherItem] = createFeedItems(2);

it.each([
  ['Like, 0', 'addLike', { targetType: 'episode', targetId: item.id }],
  ['Favorite, 0', 'addFavorite', { targetType: 'series', targetId: item.series.id }],
  ['Follow Aoi', 'addFollow', { targetType: 'creator', targetId: item.series.owner.id }],
])('saves "%s" with %s', async (name, operationId, expectedBody) => {
  storeSession();
  fakeApi.respondTo(operationId);
  const user = await renderFeed([item]);

  await user.press(screen.getByRole('switch', { name }));

  await waitFor(() =>
    expect(fakeApi.getRequests(operationId)).toMatchObject([{ body: expectedBody }]),
  );
});

it('shows the likes of an account that signs in after the feed has loaded', async () => {
  fakeApi.respondTo('getEpisode', { ...item, isLiked: true, likeCount: 1 });
  await renderFeed([item]);

  act(() => startSession({ token: 'new-token', user: createUser() }));

  expect(await screen.findByRole('switch', { name: 'Like, 1' })).toBeChecked();
});

it('offers no Follow button on the viewer’s own episode', async () => {
  storeSession({ id: item.series.owner.id });

  await renderFeed([item]);

  expect(screen.queryByRole('switch', { name: 'Follow Aoi' })).not.toBeOnTheScreen();
});

describe('a double tap', () => {
  it('likes the episode', async () => {
    storeSession();
    fakeApi.respondTo('addLike');
    await renderFeed([item]);

    await performGesture('double-tap');

    expect(screen.getByRole('switch', { name: 'Like, 1' })).toBeChecked();
  });

  it('never removes a like', async () => {
    storeSession();
    fakeApi.respondTo('removeLike');
    await renderFeed([{ ...item, isLiked: true, likeCount: 1 }]);

    await performGesture('double-tap');

    expect(screen.getByRole('switch', { name: 'Like, 1' })).toBeChecked();
  });

  it('opens sign-in for a signed-out viewer', async () => {
    await renderFeed([item]);

    await performGesture('double-tap');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });
});

it('shares the link to the episode’s page', async () => {
  const user = await renderFeed([item]);

  await user.press(screen.getByRole('button', { name: 'Share' }));

  expect(fakeNativeModules.shareLink).toHaveBeenCalledWith({
    title: 'Series 0 · Episode 1',
    url: `http://api.test/share/episodes/${item.id}`,
  });
});

it('replaces a reported episode with the next one', async () => {
  fakeApi.respondTo('reportEpisode');
  const user = await renderFeed([item, otherItem]);

  await selectMoreAction(user, 'Report episode');
  await user.press(await screen.findByRole('button', { name: 'Not anime' }));
  await user.press(screen.getByRole('button', { name: 'Send report' }));
  await user.press(await screen.findByRole('button', { name: 'Done' }));

  await waitFor(() => expect(getPlayingUrls()).toEqual([otherItem.videoUrl]));
});

it('removes a blocked owner’s earlier and current episodes', async () => {
  storeSession();
  fakeApi.respondTo('blockProfile');
  const user = await renderFeed([item, createFeedItem({ series: item.series }), otherItem]);
  swipeToPage(1);

  await selectMoreAction(user, 'Block Aoi');
  await user.press(await screen.findByRole('button', { name: 'Block' }));

  await waitFor(() => expect(getPagerSelection().index).toBe(0));
  expect(getPlayingUrls()).toEqual([otherItem.videoUrl]);
});
