import { act, screen, waitFor } from '@testing-library/react-native';
import { createPage, createProfileSummary, createSeriesSummary } from '@/test/support/factories';
import { createDeferred, fakeApi } from '@/test/support/fake-api';
import { renderApp } from '@/test/support/render-app';

async function enterQuery(text) {
  const user = await renderApp('/search');
  await user.paste(await screen.findByRole('searchbox'), text);
  return user;
}

function getSentQueries() {
  return fakeApi.getRequests('searchCatalog').map(({ query }) => query.q);
}

it('lists the matching series', async () => {
  fakeApi.respondTo('searchCatalog', createPage([createSeriesSummary({ title: 'Night Train' })]));

  await enterQuery('night');

  expect(await screen.findByText('Night Train')).toBeOnTheScreen();
});

it('searches creators on the Creators segment', async () => {
  const creator = createProfileSummary({ name: 'Night Owl' });
  fakeApi.respondTo('searchCatalog', ({ query }) =>
    createPage(query.type === 'creators' ? [creator] : []),
  );
  const user = await enterQuery('night');

  await user.press(screen.getByRole('tab', { name: 'Creators' }));

  expect(await screen.findByText('Night Owl')).toBeOnTheScreen();
});

it('shows "No matches" for an empty result', async () => {
  fakeApi.respondTo('searchCatalog', createPage());

  await enterQuery('zzz');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('sends at most 50 characters', async () => {
  fakeApi.respondTo('searchCatalog', createPage());

  await enterQuery('🎬'.repeat(51));

  await waitFor(() => expect(getSentQueries()).toEqual(['🎬'.repeat(50)]));
});

it('does not treat spaces as a query', async () => {
  await enterQuery('   ');

  expect(screen.queryByRole('tab', { name: 'Creators' })).toBeNull();
});

it('does not show a late response to an earlier query', async () => {
  const lateResponse = createDeferred();
  const currentPage = createPage([createSeriesSummary({ title: 'Sky Whale' })]);
  fakeApi.respondTo('searchCatalog', ({ query }) =>
    query.q === 'night' ? lateResponse.promise : currentPage,
  );
  const user = await enterQuery('night');
  await waitFor(() => expect(getSentQueries()).toEqual(['night']));
  await user.paste(screen.getByRole('searchbox'), 'sky');
  await screen.findByText('Sky Whale');

  await act(async () =>
    lateResponse.resolve(createPage([createSeriesSummary({ title: 'Night Train' })])),
  );

  expect(screen.getByText('Sky Whale')).toBeOnTheScreen();
  expect(screen.queryByText('Night Train')).toBeNull();
});

it('loads the next page at the end of the list', async () => {
  fakeApi.respondTo('searchCatalog', ({ query }) =>
    query.cursor === 'second'
      ? createPage([createSeriesSummary({ title: 'Night Market' })])
      : createPage([createSeriesSummary()], 'second'),
  );

  await enterQuery('night');

  expect(await screen.findByText('Night Market')).toBeOnTheScreen();
});
