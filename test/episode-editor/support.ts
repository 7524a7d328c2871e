import { screen } from '@testing-library/react-native';
import { fakeApi } from '@/test/support/fake-api';
import { serveEpisode } from '@/test/support/fake-episode-server';
import { renderApp, storeSession } from '@/test/support/render-app';

/** Opens the editor of episode 9, which is ready unless `episodeValues` says otherwise. */
export async function openEditor(episodeValues = {}, seriesValues = {}) {
  storeSession({ isCreator: true });
  const server = serveEpisode(episodeValues, seriesValues);
  const user = await renderApp(`/studio/episodes/${server.episode.id}`);
  await screen.findByLabelText('Title');
  return { user, server };
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export function getRequestBodies(operationId) {
  return fakeApi.getRequests(operationId).map((request) => request.body);
}
