import { screen, waitFor } from '@testing-library/react-native';
import { createPage } from '@/test/support/factories';
import { createDeferred, createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';
import { dragPagerTo, getPagerSelection, performGesture, swipeToPage } from './support/gestures';
import { getPlayingUrls } from './support/player';
import { createFeedItems, renderFeed } from './support/render-feed';

const [newItem, ...items] = createFeedItems(4);

function selectTab(user, name) {
  return user.press(screen.getByRole('tab', { name }));
}

describe('For you', () => {
  it('shows a skeleton while it loads', async () => {
    fakeApi.respondTo('getFeed', createDeferred().promise);

    await renderApp();

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('says so when it cannot be loaded', async () => {
    fakeApi.respondTo('getFeed', createErrorResponse(500, 'internal_error'));

    await renderApp();

    expect(await screen.findByText('Couldn’t load this')).toBeVisible();
  });

  it('says so when it is empty', async () => {
    fakeApi.respondTo('getFeed', createPage());

    await renderApp();

    expect(await screen.findByText('Nothing new to watch')).toBeVisible();
  });

  it('keeps its position during a visit to Following', async () => {
    const user = await renderFeed(items);
    swipeToPage(1);

    await selectTab(user, 'Following');
    await selectTab(user, 'For you');

    expect(getPagerSelection().index).toBe(1);
    expect(getPlayingUrls()).toEqual([items[1].videoUrl]);
  });

  it('plays again after it was left between two pages', async () => {
    const user = await renderFeed(items);
    dragPagerTo(0.5);

    await selectTab(user, 'Following');
    await selectTab(user, 'For you');

    expect(getPlayingUrls()).toEqual([items[0].videoUrl]);
  });
});

describe('Following', () => {
  async function openFollowing(followedItems) {
    storeSession();
    const user = await renderFeed(items);
    fakeApi.respondTo('getFeed', ({ query }) =>
      createPage(query.tab === 'following' ? followedItems : items),
    );
    await selectTab(user, 'Following');
    return user;
  }

  it('asks a signed-out viewer to sign in', async () => {
    const user = await renderFeed(items);

    await selectTab(user, 'Following');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('plays its own episodes', async () => {
    await openFollowing([newItem]);

    await waitFor(() => expect(getPlayingUrls()).toEqual([newItem.videoUrl]));
  });

  it('says so when it is empty', async () => {
    await openFollowing([]);

    expect(await screen.findByText('Follow creators to see updates')).toBeVisible();
  });

  it('links to Search when it is empty', async () => {
    const user = await openFollowing([]);

    await user.press(await screen.findByRole('button', { name: 'Find creators' }));

    expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
  });
});

describe('a refresh', () => {
  it.each(['For you', 'Feed'])(
    'starts from the top after a tap on the active tab "%s"',
    async (name) => {
      const user = await renderFeed(items);
      swipeToPage(1);
      fakeApi.respondTo('getFeed', createPage([newItem, ...items]));

      await selectTab(user, name);

      await waitFor(() => expect(getPlayingUrls()).toEqual([newItem.videoUrl]));
    },
  );

  it('follows a pull on the first page', async () => {
    await renderFeed(items);
    fakeApi.respondTo('getFeed', createPage([newItem]));

    await performGesture('pull-to-refresh', { translationY: 120 });

    await waitFor(() => expect(getPlayingUrls()).toEqual([newItem.videoUrl]));
  });

  it('keeps the loaded episodes when it fails', async () => {
    const user = await renderFeed(items);
    fakeApi.respondTo('getFeed', createErrorResponse(500, 'internal_error'));

    await selectTab(user, 'For you');

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(getPlayingUrls()).toEqual([items[0].videoUrl]);
  });
});
