import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFeedItem, createPage, createProfileSummary } from '@/test/support/factories';
import { fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';

const episode = createFeedItem({ id: 'episode-4', number: 4 });
const production = createProfileSummary({ type: 'production', id: 'production-1', name: 'Kumo' });
const unreadValues = { id: 'notification-1', read: false, createdAt: episode.publishedAt };
const release = { ...unreadValues, kind: 'new_episode', refId: episode.id, episode };
const invite = { ...unreadValues, kind: 'invite', refId: production.id, production };

function renderNotifications(notifications) {
  storeSession({ isCreator: true });
  fakeApi.respondTo('listNotifications', createPage(notifications));
  fakeApi.respondTo('countUnreadNotifications', { count: notifications.length });
  fakeApi.respondTo('markNotificationsRead');
  return renderApp('/notifications');
}

function getReadRequestBodies() {
  return fakeApi.getRequests('markNotificationsRead').map(({ body }) => body);
}

it.each([
  ['hitokoma:///episodes/episode-4', release, /Episode 4 is out/],
  ['hitokoma:///productions/production-1', invite, /Invited you/],
])('opens the deep link %s', async (expectedUrl, notification, text) => {
  const user = await renderNotifications([notification]);

  await user.press(await screen.findByText(text));

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('marks an opened notification as read', async () => {
  const user = await renderNotifications([release]);

  await user.press(await screen.findByText(/Episode 4 is out/));

  await waitFor(() => expect(getReadRequestBodies()).toEqual([{ ids: ['notification-1'] }]));
});

it('marks all notifications as read', async () => {
  const user = await renderNotifications([release]);

  await user.press(await screen.findByText('Mark all as read'));

  await waitFor(() => expect(getReadRequestBodies()).toEqual([{}]));
});

it('declines an invite', async () => {
  fakeApi.respondTo('removeMember');
  const user = await renderNotifications([invite]);

  await user.press(await screen.findByRole('button', { name: 'Decline: Kumo' }));

  expect(await screen.findByText('Invite declined.')).toBeOnTheScreen();
});

it('offers sign-in when signed out', async () => {
  await renderApp('/notifications');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
