import { screen, waitFor } from '@testing-library/react-native';
import {
  createFeedItem,
  createPage,
  createSeries,
  createSeriesSummary,
} from '@/test/support/factories';
import { fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';

function renderManager(values = {}) {
  fakeApi.respondTo(
    'getSeries',
    createSeries({ id: 'series-1', canEdit: true, isOwner: true, ...values }),
  );
  return renderApp('/studio/series/series-1');
}

beforeEach(() => {
  storeSession({ isCreator: true });
});

it('offers registration to a user who is not a creator', async () => {
  storeSession({ isCreator: false });

  await renderApp('/studio');

  expect(await screen.findByRole('button', { name: 'Become a creator' })).toBeVisible();
});

it.each([
  ['No episodes yet', { totalEpisodeCount: 0 }],
  ['Draft', { status: 'draft' }],
  ['Published', { status: 'published' }],
  ['Episode 1 failed', { pendingEpisode: createFeedItem({ status: 'failed' }) }],
  ['Episode 1 · Under review', { pendingEpisode: createFeedItem({ moderationState: 'hidden' }) }],
])('shows "%s" on a series', async (expectedText, values) => {
  const series = createSeriesSummary({ totalEpisodeCount: 1, pendingEpisode: null, ...values });
  fakeApi.respondTo('listStudioSeries', createPage([series]));

  await renderApp('/studio');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows an episode as ready once its processing has ended', async () => {
  const episode = createFeedItem({ status: 'processing' });
  fakeApi.respondTo('listStudioEpisodes', createPage([episode]));
  await renderManager();
  await screen.findByText('Processing');

  fakeApi.respondTo('listStudioEpisodes', createPage([{ ...episode, status: 'ready' }]));

  expect(await screen.findByText('Ready to publish')).toBeOnTheScreen();
});

it('deletes a series after a confirmation', async () => {
  fakeApi.respondTo('deleteSeries');
  const user = await renderManager();

  await user.press(await screen.findByRole('button', { name: 'Delete series' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(() =>
    expect(fakeApi.getRequests('deleteSeries')).toMatchObject([
      { params: { seriesId: 'series-1' } },
    ]),
  );
});

it("does not offer a member to delete the production's published series", async () => {
  await renderManager({ isOwner: false, status: 'published' });

  await screen.findByRole('button', { name: 'Edit' });
  expect(screen.queryByRole('button', { name: 'Delete series' })).toBeNull();
});

it("does not open another creator's series", async () => {
  await renderManager({ canEdit: false });

  expect(await screen.findByText('For its editors')).toBeVisible();
});
