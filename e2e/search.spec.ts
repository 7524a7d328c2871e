import { createCreator } from './support/accounts';
import { createSeries, publishEpisode } from './support/catalog';
import { expect, test } from './support/fixtures';

test('acceptance check 8: "night" finds a series and a creator', async ({ page }) => {
  const creator = await createCreator('Aoi Minase');
  await publishEpisode(creator, await createSeries(creator, { title: 'Night Train' }));
  await createCreator('Nightingale');
  await page.goto('/search');

  await page.getByRole('searchbox').fill('night');
  await expect(page.getByRole('button', { name: /^Night Train/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Creators' }).click();
  await expect(page.getByRole('button', { name: /^Nightingale/ })).toBeVisible();
});
