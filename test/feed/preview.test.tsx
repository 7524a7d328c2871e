import { screen } from '@testing-library/react-native';
import { useWatchEventStore } from '@/store/watch-event-store';
import { renderApp, storeSession } from '@/test/support/render-app';
import { getPlayer, playVideo } from './support/player';
import { renderPlayer, serveSeries } from './support/render-feed';

beforeEach(() => {
  storeSession({ isCreator: true });
});

it.each([{ status: 'ready' }, { visibility: 'private' }, { moderationState: 'hidden' }])(
  'plays an episode with %j as a preview, without reactions',
  async (episodeValues) => {
    const [episode] = serveSeries(1, episodeValues);

    await renderPlayer(`/episodes/${episode.id}`);

    expect(screen.getByText('Preview')).toBeVisible();
    expect(screen.queryByRole('switch', { name: /Like/ })).not.toBeOnTheScreen();
  },
);

it('counts no view', async () => {
  const [episode] = serveSeries(1);
  const user = await renderPlayer(`/episodes/${episode.id}?preview=1`);
  playVideo(episode, 10);

  await user.press(screen.getByRole('button', { name: 'Back' }));

  // recordWatchEvent has no responder, so an event would stay in the queue.
  expect(useWatchEventStore.getState().events).toEqual([]);
});

it('keeps the video out of the device’s cache', async () => {
  const [episode] = serveSeries(1, { visibility: 'private' });

  await renderPlayer(`/episodes/${episode.id}`);

  expect(getPlayer(episode).useCaching).toBe(false);
});

it('says so when the episode has no video yet', async () => {
  const [episode] = serveSeries(1, { status: 'processing', videoUrl: null });

  await renderApp(`/episodes/${episode.id}`);

  expect(await screen.findByText('No video yet')).toBeVisible();
});
