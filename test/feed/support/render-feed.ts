import { screen, waitFor } from '@testing-library/react-native';
import { createFeedItem, createPage, createSeriesSummary } from '@/test/support/factories';
import { fakeApi } from '@/test/support/fake-api';
import { fakeVideo } from '@/test/support/fake-expo-video';
import { renderApp } from '@/test/support/render-app';

beforeEach(() => {
  fakeVideo.maxPlayerCount = 0;
});

/** Episodes of different series, titled "Series 0", "Series 1" and so on. */
export function createFeedItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) =>
    createFeedItem({ series: createSeriesSummary({ title: `Series ${index}` }) }),
  );
}

/** Creates the episodes of one series, and makes the API return them. */
export function serveSeries(episodeCount, episodeValues = {}) {
  const series = createSeriesSummary({ episodeCount });
  const episodes = Array.from({ length: episodeCount }, (_, index) =>
    createFeedItem({ series, number: index + 1, ...episodeValues }),
  );
  episodes.slice(1).forEach(({ id, number }, index) => {
    episodes[index].nextEpisode = { id, number };
  });
  fakeApi.respondTo('getEpisode', ({ params }) =>
    episodes.find(({ id }) => id === params.episodeId),
  );
  fakeApi.respondTo('listSeriesEpisodes', createPage(episodes));
  return episodes;
}

export async function renderPlayer(location) {
  const user = await renderApp(location);
  await waitFor(() => expect(fakeVideo.players.some((player) => player.playing)).toBe(true));
  return user;
}

export function renderFeed(items) {
  fakeApi.respondTo('getFeed', createPage(items));
  return renderPlayer('/');
}

/** A sheet runs the selected action after its closing animation. */
export async function selectMoreAction(user, name) {
  await user.press(screen.getByRole('button', { name: 'More' }));
  await user.press(await screen.findByRole('button', { name }));
}
