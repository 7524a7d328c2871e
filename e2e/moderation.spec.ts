import { createCreator, createViewer, launchAs } from './support/accounts';
import { controlApi, publicApi } from './support/api';
import { createSeries, publishEpisode } from './support/catalog';
import { expect, test } from './support/fixtures';

let creator;
let episode;

async function sendReports(reportCount) {
  for (let index = 0; index < reportCount; index++) {
    const { api } = await createViewer();
    await api.post('/reports', { episodeId: episode.id, reason: 'spam' });
  }
}

async function openReviewQueue(page) {
  const moderator = await createViewer();
  await controlApi.put(`/moderators/${moderator.id}`);
  await launchAs(page, moderator, '/profile');
  await page.getByRole('button', { name: 'Review queue' }).click();
}

test.beforeEach(async () => {
  creator = await createCreator('Aoi Minase');
  episode = await publishEpisode(creator, await createSeries(creator, { title: 'Night Train' }));
});

test('the third report, sent while signed out, puts the episode under review', async ({ page }) => {
  await sendReports(2);
  await page.goto('/');

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('button', { name: 'Not anime' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await page.getByText('Thanks for your report').waitFor();
  await launchAs(page, creator, '/studio');
  await expect(page.getByText('Episode 1 · Under review')).toBeVisible();
});

test('a moderator can play a hidden episode', async ({ page }) => {
  await sendReports(3);
  await openReviewQueue(page);

  await page.getByRole('button', { name: 'Night Train' }).click();

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test('a restored episode returns to the feed', async ({ page }) => {
  await sendReports(3);
  await openReviewQueue(page);

  await page.getByRole('button', { name: 'Restore' }).click();

  await page.getByText('Nothing to review').waitFor();
  expect(await publicApi.get('/feed?tab=foryou')).toMatchObject({ items: [{ id: episode.id }] });
});

test('a creator blocked from the feed is gone from search', async ({ page }) => {
  await launchAs(page, await createViewer());

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Block Aoi Minase' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await page.getByText('Aoi Minase is blocked.').waitFor();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('night');
  await expect(page.getByText('No matches')).toBeVisible();
});

test('a blocked creator can be unblocked in settings', async ({ page }) => {
  const viewer = await createViewer();
  await viewer.api.post('/blocks', { targetType: 'creator', targetId: creator.id });
  await launchAs(page, viewer, '/profile');
  await page.getByRole('button', { name: 'Blocked profiles' }).click();

  await page.getByRole('button', { name: 'Unblock Aoi Minase' }).click();

  await expect(page.getByText('No one is blocked')).toBeVisible();
});
