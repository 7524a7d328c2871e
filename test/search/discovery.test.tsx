import { screen } from '@testing-library/react-native';
import { createFeedItem, createPage, createSeriesSummary } from '@/test/support/factories';
import { fakeApi } from '@/test/support/fake-api';
import { renderApp } from '@/test/support/render-app';

function renderDiscovery(values = {}) {
  fakeApi.respondTo('getDiscovery', {
    tags: [],
    trending: [],
    newReleases: [],
    continueWatching: null,
    ...values,
  });
  return renderApp('/search');
}

it('shows the time left in the episode to continue', async () => {
  const progress = { positionSec: 22, isCompleted: false };

  await renderDiscovery({
    continueWatching: createFeedItem({ number: 3, durationSec: 60, progress }),
  });

  expect(await screen.findByText('Continue episode 3 · 0:38 left')).toBeVisible();
});

it.each(['slice of life', '日常', 'sf/fantasy', '100%'])('opens the tag "%s"', async (tag) => {
  fakeApi.respondTo('listSeriesByTag', createPage([createSeriesSummary({ title: 'Sky Whale' })]));
  const user = await renderDiscovery({ tags: [tag] });

  await user.press(await screen.findByText(tag, { exact: false }));

  await screen.findByText('Sky Whale');
  expect(fakeApi.getRequests('listSeriesByTag')).toMatchObject([
    { params: { tag: encodeURIComponent(tag) } },
  ]);
});

it('opens the whole list with "See all"', async () => {
  fakeApi.respondTo('listDiscoverySeries', ({ query }) =>
    createPage([createSeriesSummary({ title: `From ${query.list}` })]),
  );
  const user = await renderDiscovery({ trending: [createSeriesSummary()] });

  await user.press(await screen.findByRole('button', { name: 'See all: Trending this week' }));

  expect(await screen.findByText('From trending')).toBeOnTheScreen();
});

it('offers a submitted query as a recent search', async () => {
  const user = await renderDiscovery();
  await user.type(await screen.findByRole('searchbox'), 'fox', { submitEditing: true });

  await user.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(await screen.findByRole('button', { name: 'fox' })).toBeVisible();
});
