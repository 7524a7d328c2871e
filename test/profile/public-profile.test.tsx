import { screen, waitFor } from '@testing-library/react-native';
import {
  createPage,
  createProduction,
  createProfile,
  createSeriesSummary,
} from '@/test/support/factories';
import { fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';

function renderCreator(values = {}) {
  fakeApi.respondTo('getCreator', createProfile({ id: 'creator-1', name: 'Aoi', ...values }));
  return renderApp('/creators/creator-1');
}

function renderProduction() {
  fakeApi.respondTo('getProduction', createProduction());
  return renderApp('/productions/production-1');
}

it.each([
  ['Like', 'addLike'],
  ['Favorite', 'addFavorite'],
  ['Follow Aoi', 'addFollow'],
])('sends the button "%s" as %s', async (name, operationId) => {
  storeSession();
  fakeApi.respondTo(operationId);
  const user = await renderCreator();

  await user.press(await screen.findByRole('switch', { name }));

  await waitFor(() =>
    expect(fakeApi.getRequests(operationId)).toMatchObject([
      { body: { targetType: 'creator', targetId: 'creator-1' } },
    ]),
  );
});

it('adds a follow to the follower count', async () => {
  storeSession();
  fakeApi.respondTo('addFollow');
  const user = await renderCreator({ followerCount: 41 });

  await user.press(await screen.findByRole('switch', { name: 'Follow Aoi' }));

  expect(screen.getByLabelText('Followers: 42')).toBeOnTheScreen();
});

it('offers Edit instead of Follow on the own profile', async () => {
  storeSession({ id: 'creator-1', isCreator: true });

  await renderCreator();

  expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Follow Aoi' })).toBeNull();
});

it('lists the series that credit the creator', async () => {
  fakeApi.respondTo(
    'listCreditedSeries',
    createPage([createSeriesSummary({ title: 'Sky Whale' })]),
  );

  await renderCreator();

  expect(await screen.findByText('Sky Whale')).toBeOnTheScreen();
});

it("hides a blocked creator's series", async () => {
  storeSession();
  fakeApi.respondTo('listCreatorSeries', createPage([createSeriesSummary({ title: 'Sky Whale' })]));

  await renderCreator({ isBlocked: true });

  expect(await screen.findByText('You blocked Aoi')).toBeVisible();
  expect(screen.queryByText('Sky Whale')).toBeNull();
});

it('lets a creator ask to join a production', async () => {
  storeSession({ isCreator: true });
  fakeApi.respondTo('joinProduction');
  const user = await renderProduction();

  await user.press(await screen.findByRole('button', { name: 'Ask to join' }));

  expect(await screen.findByText('Request sent.')).toBeOnTheScreen();
});

it('does not offer a viewer to join a production', async () => {
  storeSession();

  await renderProduction();

  await screen.findByText('Members');
  expect(screen.queryByRole('button', { name: 'Ask to join' })).toBeNull();
});
