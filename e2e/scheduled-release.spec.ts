import { createCreator, createViewer, launchAs } from './support/accounts';
import { createSeries, uploadEpisode } from './support/catalog';
import { expect, test } from './support/fixtures';

/** The editor schedules whole minutes, so the test of a release sets its time through the API. */
const RELEASE_DELAY_MS = 5000;

test.use({ timezoneId: 'Asia/Tokyo' });

test('a creator sets the release time in their time zone', async ({ page }) => {
  const creator = await createCreator();
  const episode = await uploadEpisode(creator, await createSeries(creator));
  await launchAs(page, creator, `/studio/episodes/${episode.id}`);

  await page.getByRole('button', { name: 'Release time' }).click();
  await page.getByLabel('Date and time').fill('2099-04-03T18:00');
  await page.getByRole('button', { name: 'Schedule', exact: true }).click();

  await expect(page.getByText(/Releases Fri, Apr 3, 6:00\sPM/)).toBeVisible();
  expect(await creator.api.get(`/episodes/${episode.id}`)).toMatchObject({
    status: 'ready',
    scheduledAt: '2099-04-03T09:00:00.000Z',
  });
});

test('a scheduled release reaches a follower', async ({ page }) => {
  const creator = await createCreator();
  const follower = await createViewer();
  await follower.api.post('/follows', { targetType: 'creator', targetId: creator.id });
  const episode = await uploadEpisode(creator, await createSeries(creator), { title: 'Last Stop' });

  await creator.api.put(`/episodes/${episode.id}/schedule`, {
    scheduledAt: new Date(Date.now() + RELEASE_DELAY_MS),
  });
  await expect
    .poll(async () => (await follower.api.get('/notifications')).items, { timeout: 60_000 })
    .toHaveLength(1);

  await launchAs(page, follower);
  await page.getByRole('tab', { name: 'Following' }).click();
  await expect(page.getByRole('link', { name: /Night Train.*Last Stop/ })).toBeVisible();
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(page.getByText('Episode 1 is out · Last Stop')).toBeVisible();
});
