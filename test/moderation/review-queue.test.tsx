import { screen, waitFor } from '@testing-library/react-native';
import { createFeedItem, createPage } from '@/test/support/factories';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';

function renderQueue({ isModerator = true, moderationState = 'hidden' } = {}) {
  const episode = createFeedItem({ id: 'episode-1', moderationState });
  const reports = [
    { reason: 'copyright', note: 'This is my film.', createdAt: episode.publishedAt },
  ];
  storeSession({ isModerator });
  fakeApi.respondTo('listModerationCases', createPage([{ episode, reports }]));
  return renderApp('/moderation');
}

function getDecisions() {
  return fakeApi.getRequests('recordModerationDecision').map(({ body }) => body);
}

beforeEach(() => {
  fakeApi.respondTo('recordModerationDecision');
});

it('does not request the queue for a viewer', async () => {
  await renderQueue({ isModerator: false });

  expect(await screen.findByText('For moderators')).toBeVisible();
  expect(fakeApi.getRequests('listModerationCases')).toEqual([]);
});

it("shows a report's reason and note", async () => {
  await renderQueue();

  expect(await screen.findByText('Copyright infringement')).toBeOnTheScreen();
  expect(screen.getByText('This is my film.')).toBeOnTheScreen();
});

it.each([
  ['hidden', 'Restore'],
  ['visible', 'Keep'],
])('restores a %s episode with the button "%s"', async (moderationState, name) => {
  const user = await renderQueue({ moderationState });

  await user.press(await screen.findByRole('button', { name }));

  await waitFor(() =>
    expect(getDecisions()).toEqual([{ episodeId: 'episode-1', action: 'restore' }]),
  );
});

it('removes an episode after a confirmation', async () => {
  const user = await renderQueue();

  await user.press(await screen.findByRole('button', { name: 'Remove' }));
  await user.press(screen.getByRole('button', { name: 'Remove episode' }));

  await waitFor(() =>
    expect(getDecisions()).toEqual([{ episodeId: 'episode-1', action: 'remove' }]),
  );
});

it('drops a case that another moderator has decided', async () => {
  const user = await renderQueue();
  const restoreButton = await screen.findByRole('button', { name: 'Restore' });
  fakeApi.respondTo('recordModerationDecision', createErrorResponse(404, 'not_found'));
  fakeApi.respondTo('listModerationCases', createPage());

  await user.press(restoreButton);

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
