import { createCreator, createViewer, launchAs } from './support/accounts';
import { createSeries, publishEpisode } from './support/catalog';
import { dragPointer } from './support/feed';
import { expect, test } from './support/fixtures';

let series;
let viewer;

test.beforeEach(async () => {
  const creator = await createCreator();
  series = await createSeries(creator, { title: 'Night Train' });
  await publishEpisode(creator, series);
  viewer = await createViewer();
});

test('a series favorited on its card is listed in the Library', async ({ page }) => {
  await launchAs(page, viewer, '/library');
  await page.getByRole('button', { name: 'Find a series' }).click();

  await page.getByRole('switch', { name: 'Favorite Night Train' }).first().click();

  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(page.getByRole('button', { name: 'Remove Night Train' })).toBeVisible();
});

test('a left swipe removes a favorite', async ({ page }) => {
  await viewer.api.post('/favorites', { targetType: 'series', targetId: series.id });
  await launchAs(page, viewer, '/library');
  const row = page.getByRole('button', { name: /^Night Train/ });
  await row.hover();
  const y = (await row.boundingBox()).y + 40;

  await dragPointer(page, { x: 290, y }, { x: 20, y });

  await expect(page.getByText('No favorites yet')).toBeVisible();
});
