import { screen, waitFor } from '@testing-library/react-native';
import {
  createFeedItem,
  createPage,
  createProfileSummary,
  createSeriesSummary,
} from '@/test/support/factories';
import { createDeferred, createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';

const series = createSeriesSummary({ title: 'Sky Whale' });
const profile = createProfileSummary({ type: 'production', name: 'Kumo' });
const episode = createFeedItem({ title: 'Departure' });
const episodeItem = { type: 'episode', id: episode.id, episode, at: episode.publishedAt };
const ITEMS_BY_SECTION = {
  favorites: [
    { type: 'series', id: series.id, series },
    { type: 'profile', id: profile.id, profile },
  ],
  liked: [episodeItem],
  history: [episodeItem],
};

async function openSection(name) {
  storeSession();
  fakeApi.respondTo('listLibraryItems', ({ query }) => createPage(ITEMS_BY_SECTION[query.section]));
  const user = await renderApp('/library');
  await user.press(await screen.findByRole('tab', { name }));
  return user;
}

it('offers sign-in and requests nothing when signed out', async () => {
  await renderApp('/library');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(fakeApi.getRequests('listLibraryItems')).toEqual([]);
});

describe.each([
  [
    'Favorites',
    'Remove Sky Whale',
    'removeFavorite',
    { query: { targetType: 'series', targetId: series.id } },
  ],
  [
    'Favorites',
    'Remove Kumo',
    'removeFavorite',
    { query: { targetType: 'production', targetId: profile.id } },
  ],
  [
    'Liked',
    'Remove Departure',
    'removeLike',
    { query: { targetType: 'episode', targetId: episode.id } },
  ],
  ['History', 'Remove Departure', 'removeHistoryEntry', { params: { episodeId: episode.id } }],
])('in %s, "%s"', (sectionName, name, operationId, expectedRequest) => {
  it(`sends ${operationId}`, async () => {
    fakeApi.respondTo(operationId);
    const user = await openSection(sectionName);

    await user.press(await screen.findByRole('button', { name }));

    await waitFor(() => expect(fakeApi.getRequests(operationId)).toMatchObject([expectedRequest]));
  });

  it('hides the item before the server answers', async () => {
    const response = createDeferred();
    fakeApi.respondTo(operationId, response.promise);
    const user = await openSection(sectionName);

    await user.press(await screen.findByRole('button', { name }));

    await waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());
    response.resolve();
  });

  it('restores the item when the server fails', async () => {
    fakeApi.respondTo(operationId, createErrorResponse(500, 'internal_error'));
    const user = await openSection(sectionName);

    await user.press(await screen.findByRole('button', { name }));

    await screen.findByText(/went wrong on our side/);
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});

it.each([
  ['Clear', 1],
  ['Cancel', 0],
])('answering "%s" in the history dialog sends %i requests', async (name, expectedCount) => {
  fakeApi.respondTo('clearHistory');
  const user = await openSection('History');
  await user.press(await screen.findByText('Clear history'));

  await user.press(screen.getByRole('button', { name }));

  await waitFor(() => expect(fakeApi.getRequests('clearHistory')).toHaveLength(expectedCount));
});

it('unfollows from the list of follows', async () => {
  storeSession();
  fakeApi.respondTo('listFollows', createPage(ITEMS_BY_SECTION.favorites));
  fakeApi.respondTo('removeFollow');
  const user = await renderApp('/account/following');

  await user.press(await screen.findByRole('button', { name: 'Unfollow Kumo' }));

  await waitFor(() =>
    expect(fakeApi.getRequests('removeFollow')).toMatchObject([
      { query: { targetId: profile.id } },
    ]),
  );
});
