import { createViewer, launchAs } from './support/accounts';
import {
  dragPointer,
  getPlaybackPosition,
  publishSeries,
  scrubTo,
  swipeUp,
  waitUntilPlaying,
} from './support/feed';
import { expect, test } from './support/fixtures';

test('a left swipe opens the next episode in the series feed', async ({ page }) => {
  const episodes = await publishSeries(2);
  await page.goto('/');
  await waitUntilPlaying(page, episodes[0]);

  await dragPointer(page, { x: 280, y: 300 }, { x: 60, y: 300 });

  await expect(page.getByRole('tab', { name: 'Ep 2', selected: true })).toBeVisible();
  await waitUntilPlaying(page, episodes[1]);
});

test('Back from the series feed restores the position in For you', async ({ page }) => {
  const episodes = await publishSeries(3);
  await page.goto('/');
  await waitUntilPlaying(page, episodes[0]);
  await swipeUp(page);
  await page.getByRole('button', { name: 'Next: Ep 3' }).click();
  await waitUntilPlaying(page, episodes[2]);

  await page.getByRole('button', { name: 'Back' }).click();

  await waitUntilPlaying(page, episodes[1]);
});

test('the series feed advances at the end of an episode', async ({ page }) => {
  const episodes = await publishSeries(2);
  await page.goto(`/episodes/${episodes[0].id}`);
  await waitUntilPlaying(page, episodes[0]);

  await scrubTo(page, episodes[0], 18);

  await waitUntilPlaying(page, episodes[1]);
});

test('the series feed ends on a page that offers Follow', async ({ page }) => {
  const [episode] = await publishSeries(1, { durationSec: 3 });

  await page.goto(`/episodes/${episode.id}`);

  await expect(page.getByRole('switch', { name: 'Follow series' })).toBeInViewport();
});

test('the series feed resumes where the viewer stopped', async ({ page }) => {
  const [episode] = await publishSeries(1, { durationSec: 120 });
  const viewer = await createViewer();
  await viewer.api.post('/watch-events', { episodeId: episode.id, watchedSec: 70 });

  await launchAs(page, viewer, `/episodes/${episode.id}`);

  await expect.poll(() => getPlaybackPosition(page, episode)).toBeGreaterThan(70);
});
