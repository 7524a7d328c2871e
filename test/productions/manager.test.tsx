import { screen, waitFor } from '@testing-library/react-native';
import { createProduction, createProfileSummary } from '@/test/support/factories';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';

const owner = createProfileSummary({ name: 'Aoi' });
const member = createProfileSummary({ name: 'Haru' });
const applicant = createProfileSummary({ name: 'Kuro' });
const invitee = createProfileSummary({ name: 'Yuhi' });

function renderManager(creator, values = {}, subpath = '') {
  const production = createProduction({
    ownerId: owner.id,
    members: [owner, member],
    membershipStatus: 'active',
    ...values,
  });
  storeSession({ id: creator.id, isCreator: true });
  fakeApi.respondTo('getProduction', production);
  return renderApp(`/studio/productions/${production.id}${subpath}`);
}

it.each([
  ['Approve: Kuro', 'inviteCreator', { body: { creatorId: applicant.id } }],
  ['Reject: Kuro', 'removeMember', { params: { creatorId: applicant.id } }],
  ['Cancel invite: Yuhi', 'removeMember', { params: { creatorId: invitee.id } }],
])('sends the button "%s" as %s', async (name, operationId, expectedRequest) => {
  fakeApi.respondTo(operationId);
  const user = await renderManager(owner, {
    requestingCreators: [applicant],
    invitedCreators: [invitee],
  });

  await user.press(await screen.findByRole('button', { name }));

  await waitFor(() => expect(fakeApi.getRequests(operationId)).toMatchObject([expectedRequest]));
});

it('does not let the owner leave', async () => {
  await renderManager(owner);

  expect(await screen.findByRole('button', { name: /Leave production/ })).toBeDisabled();
});

it('does not let the owner delete a production with a public series', async () => {
  await renderManager(owner, { seriesCount: 1 });

  expect(await screen.findByRole('button', { name: /Delete production/ })).toBeDisabled();
});

it('explains why a production with a draft series was not deleted', async () => {
  fakeApi.respondTo('deleteProduction', createErrorResponse(409, 'production_has_series'));
  const user = await renderManager(owner);

  await user.press(await screen.findByRole('button', { name: /Delete production/ }));
  await user.press(screen.getByLabelText('Delete'));

  expect(await screen.findByText(/move this production’s series first/)).toBeOnTheScreen();
});

it('returns to the list after a deletion', async () => {
  fakeApi.respondTo('deleteProduction');
  const user = await renderManager(owner);

  await user.press(await screen.findByRole('button', { name: /Delete production/ }));
  await user.press(screen.getByLabelText('Delete'));

  expect(await screen.findByRole('button', { name: 'New production' })).toBeVisible();
});

it("gives a member none of the owner's actions", async () => {
  await renderManager(member);

  expect(await screen.findByRole('button', { name: /Leave production/ })).toBeEnabled();
  expect(screen.queryAllByRole('button', { name: /Invite|Options for|Edit|Delete/ })).toEqual([]);
});

it('does not open the edit form for a member', async () => {
  await renderManager(member, {}, '/edit');

  expect(await screen.findByText(/Only the production’s owner/)).toBeVisible();
});

it('directs a creator who is not a member to the public page', async () => {
  await renderManager(invitee, { membershipStatus: 'invited' });

  expect(await screen.findByText('You’re not a member')).toBeVisible();
});
