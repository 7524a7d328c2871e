import { screen, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '@/store/session-store';
import { useSettingsStore } from '@/store/settings-store';
import { createPage, createProfileSummary } from '@/test/support/factories';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';

function renderProfileTab(storedValues = {}, serverValues = {}) {
  const account = storeSession(storedValues);
  fakeApi.respondTo('getCurrentUser', { ...account, ...serverValues });
  return renderApp('/profile');
}

async function confirmAction(user, rowName, confirmLabel) {
  await user.press(await screen.findByRole('button', { name: rowName }));
  await user.press(screen.getByLabelText(confirmLabel));
}

it('offers sign-in and no account settings when signed out', async () => {
  await renderApp('/profile');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(screen.queryByText('Delete account')).toBeNull();
});

it.each([
  ['tab', 'Black', { theme: 'black' }],
  ['switch', /Subtitles/, { areSubtitlesEnabled: false }],
  ['switch', /Data saver/, { isDataSaverEnabled: true }],
])('stores the setting of the %s %s', async (role, name, expectedSettings) => {
  const user = await renderApp('/profile');

  await user.press(await screen.findByRole(role, { name }));

  expect(useSettingsStore.getState()).toMatchObject(expectedSettings);
});

it('applies a selected language at once', async () => {
  const user = await renderApp('/profile');

  await user.press(await screen.findByRole('tab', { name: '日本語' }));

  expect(await screen.findByText('データセーバー')).toBeVisible();
});

it('does not show the review queue to a viewer', async () => {
  await renderProfileTab();

  expect(await screen.findByText('Become a creator')).toBeVisible();
  expect(screen.queryByText('Review queue')).toBeNull();
});

it('shows the review queue to a user who became a moderator after sign-in', async () => {
  await renderProfileTab({ isModerator: false }, { isModerator: true });

  expect(await screen.findByText('Review queue')).toBeVisible();
});

it('counts received invites and join requests on the Productions row', async () => {
  const memberships = [
    { status: 'active', requestCount: 2 },
    { status: 'invited', requestCount: 0 },
    { status: 'requested', requestCount: 0 },
  ].map((values) => ({ ...values, production: createProfileSummary() }));
  fakeApi.respondTo('listMemberships', createPage(memberships));

  await renderProfileTab({ isCreator: true });

  expect(await screen.findByRole('button', { name: '3' })).toHaveTextContent(/Productions/);
});

it('signs out when the server is unreachable', async () => {
  const user = await renderProfileTab();

  await confirmAction(user, /Sign out/, 'Sign out');

  await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
});

it('deletes nothing when the deletion dialog is canceled', async () => {
  const user = await renderProfileTab();

  await confirmAction(user, /Delete account/, 'Cancel');

  expect(fakeApi.getRequests('deleteCurrentUser')).toEqual([]);
});

it('keeps the session when the account deletion fails', async () => {
  fakeApi.respondTo('deleteCurrentUser', createErrorResponse(500, 'internal_error'));
  const user = await renderProfileTab();

  await confirmAction(user, /Delete account/, 'Delete forever');

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(useSessionStore.getState().token).not.toBeNull();
});
