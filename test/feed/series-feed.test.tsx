import { screen, waitFor } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { queryClient } from '@/services/query-client';
import { createFeedItem, createPage, createSeriesSummary } from '@/test/support/factories';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { fakeVideo } from '@/test/support/fake-expo-video';
import { renderApp, storeSession } from '@/test/support/render-app';
import { getPagerSelection, performGesture, swipeToPage } from './support/gestures';
import { getPlayer, getPlayingUrls, playToEnd, playVideo } from './support/player';
import { renderFeed, renderPlayer, serveSeries } from './support/render-feed';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function waitUntilPlaying(episode) {
  return waitFor(() => expect(getPlayingUrls()).toEqual([episode.videoUrl]));
}

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
});

describe('from the home feed', () => {
  it('opens at the next episode by the chip', async () => {
    const episodes = serveSeries(3);
    const user = await renderFeed([episodes[0]]);

    await user.press(screen.getByRole('button', { name: 'Next: Ep 2' }));

    await waitUntilPlaying(episodes[1]);
  });

  it('opens at the next episode by a left swipe', async () => {
    const episodes = serveSeries(3);
    await renderFeed([episodes[0]]);

    await performGesture('left-swipe', { translationX: -120 });

    await waitUntilPlaying(episodes[1]);
  });

  it('opens at episode 1 for a viewer who has not started the series', async () => {
    const episodes = serveSeries(3);
    const startEpisode = { id: episodes[0].id, number: 1 };
    const user = await renderFeed([{ ...episodes[2], startEpisode }]);

    await user.press(screen.getByRole('button', { name: 'Start at Ep 1' }));

    await waitUntilPlaying(episodes[0]);
  });

  it('opens at the episode selected in the episode sheet', async () => {
    const episodes = serveSeries(3);
    const user = await renderFeed([episodes[0]]);

    await user.press(screen.getByRole('button', { name: 'Episodes' }));
    await user.press(await screen.findByText(/Episode 3/));

    await waitUntilPlaying(episodes[2]);
  });

  it('shares the limit of 3 players with the home feed', async () => {
    const episodes = serveSeries(3);
    const user = await renderFeed([episodes[0], createFeedItem()]);

    await user.press(screen.getByRole('button', { name: 'Next: Ep 2' }));
    await waitUntilPlaying(episodes[1]);

    expect(fakeVideo.maxPlayerCount).toBe(3);
  });

  it('returns to the same page and playback position on Back', async () => {
    const episodes = serveSeries(3);
    const user = await renderFeed([createFeedItem(), episodes[0]]);
    swipeToPage(1);
    playVideo(episodes[0], 7);
    await user.press(screen.getByRole('button', { name: 'Next: Ep 2' }));
    await waitUntilPlaying(episodes[1]);

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(getPlayer(episodes[0])).toMatchObject({ currentTime: 7, playing: true });
  });
});

it('opens at an episode beyond the first page of the list', async () => {
  const episodes = serveSeries(8);
  fakeApi.respondTo('listSeriesEpisodes', ({ query }) =>
    query.cursor ? createPage(episodes.slice(6)) : createPage(episodes.slice(0, 6), 'page2'),
  );

  await renderPlayer(`/episodes/${episodes[7].id}`);

  expect(getPlayingUrls()).toEqual([episodes[7].videoUrl]);
});

it('moves to an episode by its chip', async () => {
  const episodes = serveSeries(4);
  const user = await renderPlayer(`/episodes/${episodes[0].id}`);

  await user.press(await screen.findByRole('tab', { name: 'Ep 4' }));

  expect(getPlayingUrls()).toEqual([episodes[3].videoUrl]);
});

it.each([
  ['resumes a partly watched episode', { positionSec: 25, isCompleted: false }, 25],
  ['restarts a completed episode', { positionSec: 55, isCompleted: true }, 0],
  ['restarts an episode that was left at its end', { positionSec: 59, isCompleted: false }, 0],
])('%s', async (_title, progress, expectedPositionSec) => {
  const [episode] = serveSeries(1, { progress });

  await renderPlayer(`/episodes/${episode.id}`);

  expect(getPlayer(episode).currentTime).toBe(expectedPositionSec);
});

describe('at the end of an episode', () => {
  it('scrolls to the next episode', async () => {
    const episodes = serveSeries(3);
    await renderPlayer(`/episodes/${episodes[0].id}`);

    playToEnd(episodes[0]);

    expect(getPagerSelection()).toEqual({ index: 1, isAnimated: true });
    expect(getPlayingUrls()).toEqual([episodes[1].videoUrl]);
  });

  it('advances without animation under reduced motion', async () => {
    useReducedMotion.mockReturnValue(true);
    const episodes = serveSeries(3);
    await renderPlayer(`/episodes/${episodes[0].id}`);

    playToEnd(episodes[0]);

    expect(getPagerSelection()).toEqual({ index: 1, isAnimated: false });
  });

  it('marks its chip as watched', async () => {
    const episodes = serveSeries(2);
    storeSession();
    fakeApi.respondTo('recordWatchEvent', () => {
      episodes[0].progress = { positionSec: 60, isCompleted: true };
    });
    await renderPlayer(`/episodes/${episodes[0].id}`);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    playToEnd(episodes[0]);

    expect(await screen.findByHintText('Watched')).toHaveTextContent(/Ep 1/);
  });

  it('restarts that episode after a swipe back', async () => {
    const episodes = serveSeries(3);
    await renderPlayer(`/episodes/${episodes[0].id}`);
    playToEnd(episodes[0]);

    swipeToPage(0);

    expect(getPlayer(episodes[0])).toMatchObject({ currentTime: 0, playing: true });
  });

  it('offers Follow and related series after the last one', async () => {
    const [episode] = serveSeries(1);
    fakeApi.respondTo(
      'listRelatedSeries',
      createPage([createSeriesSummary({ title: 'Sky Whale' })]),
    );
    await renderPlayer(`/episodes/${episode.id}`);

    playToEnd(episode);

    expect(screen.getByRole('switch', { name: 'Follow series' })).toBeVisible();
    expect(await screen.findByText('Sky Whale')).toBeOnTheScreen();
  });
});

it('says that a deleted episode is no longer available', async () => {
  fakeApi.respondTo('getEpisode', createErrorResponse(404, 'not_found'));

  await renderApp(`/episodes/${createFeedItem().id}`);

  expect(await screen.findByText('No longer available')).toBeVisible();
});
