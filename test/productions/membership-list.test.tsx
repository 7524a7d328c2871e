import { screen, waitFor } from '@testing-library/react-native';
import { createPage, createProfileSummary } from '@/test/support/factories';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';

function createMembership(status) {
  const production = createProfileSummary({ type: 'production', name: 'Kumo' });
  return { production, status, isOwner: false, requestCount: 0 };
}

function renderList(memberships) {
  storeSession({ isCreator: true });
  fakeApi.respondTo('listMemberships', createPage(memberships));
  return renderApp('/studio/productions');
}

it('shows the empty state without memberships', async () => {
  await renderList([]);

  expect(await screen.findByText('No productions yet')).toBeOnTheScreen();
});

it.each([
  ['Accept: Kumo', 'joinProduction', 'invited'],
  ['Decline: Kumo', 'removeMember', 'invited'],
  ['Withdraw request: Kumo', 'removeMember', 'requested'],
])('sends the button "%s" as %s', async (name, operationId, status) => {
  const membership = createMembership(status);
  fakeApi.respondTo(operationId);
  const user = await renderList([membership]);

  await user.press(await screen.findByRole('button', { name }));

  await waitFor(() =>
    expect(fakeApi.getRequests(operationId)).toMatchObject([
      { params: { productionId: membership.production.id } },
    ]),
  );
});

it('states the limit when an invite cannot be accepted', async () => {
  fakeApi.respondTo('joinProduction', createErrorResponse(409, 'production_limit_reached'));
  const user = await renderList([createMembership('invited')]);

  await user.press(await screen.findByRole('button', { name: 'Accept: Kumo' }));

  expect(await screen.findByText(/at most 10 productions/)).toBeOnTheScreen();
});

it('disables New production at 10 active memberships', async () => {
  await renderList(Array.from({ length: 10 }, () => createMembership('active')));

  await screen.findByText(/at most 10 productions/);

  expect(screen.getByRole('button', { name: 'New production' })).toBeDisabled();
});
