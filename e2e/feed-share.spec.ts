import { API_URL } from './support/addresses';
import { publishSeries, waitUntilPlaying } from './support/feed';
import { expect, test } from './support/fixtures';

// The preview's stand-in for the share sheet copies the link.
test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a shared link opens a page about the episode', async ({ page }) => {
  await publishSeries(1, { title: 'One-Way Ticket' });
  await page.goto('/');
  await page.getByRole('button', { name: 'Share' }).click();
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(readClipboard).toContain('/share/episodes/');

  await page.goto(await readClipboard());

  await expect(page.getByRole('heading', { name: 'Night Train' })).toBeVisible();
  await expect(page.getByText('Episode 1 · One-Way Ticket')).toBeVisible();
});

test('the deep link of a shared page plays that episode', async ({ page }) => {
  const episodes = await publishSeries(2);
  await page.goto(`${API_URL}/share/episodes/${episodes[1].id}`);
  const deepLink = await page.getByRole('link', { name: 'Open in Hitokoma' }).getAttribute('href');

  // A phone routes the app's URL scheme to the same path.
  await page.goto(deepLink.replace('hitokoma://', '/'));

  await waitUntilPlaying(page, episodes[1]);
});
