import { createCreator, createViewer, launchAs } from './support/accounts';
import { createSeries, publishEpisode } from './support/catalog';
import { expect, test } from './support/fixtures';

test('acceptance check 7: a new episode notifies a follower and tops Following', async ({
  page,
}) => {
  const creator = await createCreator('Aoi Minase');
  const series = await createSeries(creator);
  await publishEpisode(creator, series, { title: 'Departure' });
  const viewer = await createViewer();
  await launchAs(page, viewer, `/creators/${creator.id}`);
  await page.getByRole('switch', { name: 'Follow Aoi Minase' }).click();
  await expect
    .poll(() => viewer.api.get(`/creators/${creator.id}`))
    .toMatchObject({ isFollowed: true });

  await publishEpisode(creator, series, { title: 'Arrival' });
  await expect.poll(() => viewer.api.get('/notifications/unread-count')).toEqual({ count: 1 });

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Following' }).click();
  await expect(page.getByText('Episode 2 · Arrival').filter({ visible: true })).toBeInViewport();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(page.getByText('Episode 2 is out · Arrival')).toBeVisible();
});
