import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/query-client';
import { createPage } from '@/test/support/factories';
import { createDeferred, createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { dragPagerTo, swipeToPage } from './support/gestures';
import { getPlayingUrls } from './support/player';
import { createFeedItems, renderFeed, renderPlayer } from './support/render-feed';

const [firstItem, secondItem, thirdItem] = createFeedItems(3);

/** The pager's last child is the loading or end-of-feed page. */
function getEpisodePageCount() {
  return screen.getByTestId('pager').children.length - 1;
}

function renderFirstPage(respondersByCursor) {
  fakeApi.respondTo('getFeed', ({ query }) =>
    query.cursor ? respondersByCursor[query.cursor] : createPage([firstItem], 'page2'),
  );
  return renderPlayer('/');
}

describe('a page that arrives during a swipe', () => {
  async function receivePageDuringSwipe() {
    const response = createDeferred();
    await renderFirstPage({ page2: response.promise });
    dragPagerTo(0.1);
    response.resolve(createPage([secondItem, thirdItem]));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    dragPagerTo(0.5);
  }

  it('is not appended while the pager moves', async () => {
    await receivePageDuringSwipe();

    expect(getEpisodePageCount()).toBe(1);
  });

  it('is appended once the pager is idle', async () => {
    await receivePageDuringSwipe();

    swipeToPage(1);

    expect(getEpisodePageCount()).toBe(3);
  });
});

it('fetches past an empty page that has a cursor', async () => {
  await renderFirstPage({ page2: createPage([], 'page3'), page3: createPage([secondItem]) });

  await waitFor(() => expect(getEpisodePageCount()).toBe(2));
});

it('fetches no further page while enough episodes remain', async () => {
  fakeApi.respondTo('getFeed', createPage(createFeedItems(10), 'page2'));

  await renderPlayer('/');

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(fakeApi.getRequests('getFeed')).toHaveLength(1);
});

it('continues without repeats after the cursor has expired', async () => {
  const responses = [
    createPage([firstItem], 'expired'),
    createErrorResponse(400, 'invalid_cursor'),
    createPage([firstItem, secondItem]),
  ];
  fakeApi.respondTo('getFeed', () => responses.shift());
  await renderPlayer('/');

  swipeToPage(1);

  await waitFor(() => expect(getPlayingUrls()).toEqual([secondItem.videoUrl]));
});

it('loads a page that failed on Retry', async () => {
  const user = await renderFirstPage({ page2: createErrorResponse(429, 'rate_limited') });
  swipeToPage(1);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeApi.respondTo('getFeed', createPage([secondItem]));

  await user.press(retryButton);

  await waitFor(() => expect(getPlayingUrls()).toEqual([secondItem.videoUrl]));
});

it('ends on a page that says so', async () => {
  await renderFeed([firstItem]);

  swipeToPage(1);

  expect(screen.getByText('You’re all caught up')).toBeVisible();
});
