import { createCreator, createViewer, launchAs } from './support/accounts';
import { createSeries, publishEpisode, uploadEpisode } from './support/catalog';
import {
  getPlaybackPosition,
  publishSeries,
  scrubTo,
  swipeUp,
  waitUntilPlaying,
} from './support/feed';
import { expect, test } from './support/fixtures';

const SUBTITLE_FILE = Buffer.from('1\n00:00:10,000 --> 00:00:14,000\nAll aboard.\n');

test('a cue appears after a seek into it and disappears when playback passes its end', async ({
  page,
}) => {
  const creator = await createCreator();
  const episode = await publishEpisode(creator, await createSeries(creator));
  await creator.api.put(`/episodes/${episode.id}/subtitles/en`, SUBTITLE_FILE);
  await page.goto('/');
  await waitUntilPlaying(page, episode);
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);

  await scrubTo(page, episode, 13);
  await expect(page.getByText('All aboard.')).toBeVisible();
  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByText('All aboard.')).toBeHidden();
});

test('an episode watched for 3 s enters the history', async ({ page }) => {
  const [episode] = await publishSeries(1, { title: 'One-Way Ticket' });
  await launchAs(page, await createViewer());
  await expect.poll(() => getPlaybackPosition(page, episode)).toBeGreaterThan(5);

  await swipeUp(page);
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByText('History', { exact: true }).click();

  await expect(page.getByRole('button', { name: /^Remove/ })).toBeVisible();
});

test('a video that failed to load plays after Retry', async ({ page }) => {
  const [episode] = await publishSeries(1);
  await page.route(episode.videoUrl, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('Couldn’t play this episode')).toBeVisible();
  await page.unroute(episode.videoUrl);

  await page.getByRole('button', { name: 'Retry' }).click();

  await waitUntilPlaying(page, episode);
});

test('an editor previews an unpublished episode', async ({ page }) => {
  const creator = await createCreator();
  const episode = await uploadEpisode(creator, await createSeries(creator));

  await launchAs(page, creator, `/episodes/${episode.id}`);

  await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible();
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});
