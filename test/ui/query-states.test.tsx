import { act, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/query-client';
import { createPage, createSeriesSummary } from '@/test/support/factories';
import { createDeferred, createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { fakeConnectivity } from '@/test/support/fake-native-modules';
import { renderApp } from '@/test/support/render-app';

const page = createPage([createSeriesSummary({ title: 'Night Train' })]);
const serverError = createErrorResponse(500, 'internal_error');

function renderList(responder) {
  fakeApi.respondTo('listDiscoverySeries', responder);
  return renderApp('/discover/new');
}

it('shows a skeleton while the first page loads', async () => {
  await renderList(createDeferred().promise);

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

it('loads the list on Retry after an error', async () => {
  const user = await renderList(serverError);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeApi.respondTo('listDiscoverySeries', page);

  await user.press(retryButton);

  expect(await screen.findByText('Night Train')).toBeOnTheScreen();
});

it('keeps loaded content when a refresh fails', async () => {
  await renderList(page);
  await screen.findByText('Night Train');
  fakeApi.respondTo('listDiscoverySeries', serverError);

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
  expect(screen.getByText('Night Train')).toBeOnTheScreen();
});

it('shows a banner over loaded content while offline', async () => {
  await renderList(page);
  await screen.findByText('Night Train');

  act(() => fakeConnectivity.setState({ isOnline: false }));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Night Train')).toBeOnTheScreen();
});

it('loads the list when the connection returns', async () => {
  fakeConnectivity.setState({ isOnline: false });
  await renderApp('/discover/new');
  await screen.findByText('You’re offline');
  fakeApi.respondTo('listDiscoverySeries', page);

  act(() => fakeConnectivity.setState({ isOnline: true }));

  expect(await screen.findByText('Night Train')).toBeOnTheScreen();
});

it('mounts a small part of a list of 1,000 items', async () => {
  await renderList(
    createPage(Array.from({ length: 1000 }, () => createSeriesSummary({ title: 'Night Train' }))),
  );

  await waitFor(() => expect(screen.getAllByText('Night Train').length).toBeGreaterThan(10));

  expect(screen.getAllByText('Night Train').length).toBeLessThan(50);
});
