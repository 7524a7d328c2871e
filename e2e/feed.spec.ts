import { createCreator, createViewer, launchAs } from './support/accounts';
import { API_URL } from './support/addresses';
import { controlApi, publicApi } from './support/api';
import { createSeries, publishEpisode } from './support/catalog';
import { publishSeries, swipeUp, waitUntilPlaying } from './support/feed';
import { expect, test } from './support/fixtures';

/** Publishes one series of one episode for each tag, and returns the episodes. */
async function publishTaggedEpisodes(tags) {
  const creator = await createCreator();
  const episodes = [];
  for (const tag of tags) {
    const series = await createSeries(creator, { title: `A ${tag} story`, tags: [tag] });
    episodes.push(await publishEpisode(creator, series));
  }
  return episodes;
}

test('acceptance check 1: a like while signed out opens sign-in and saves nothing', async ({
  page,
}) => {
  const [episode] = await publishSeries(1);
  await page.goto('/');

  await page.getByRole('switch', { name: 'Like, 0' }).click();

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
  expect(await publicApi.get(`/episodes/${episode.id}`)).toMatchObject({ likeCount: 0 });
});

test('acceptance check 5: a swipe up pauses the first video and plays the second', async ({
  page,
}) => {
  await publishTaggedEpisodes(['comedy', 'fantasy', 'horror']);
  const { items } = await publicApi.get('/feed?tab=foryou');
  await page.goto('/');
  await waitUntilPlaying(page, items[0]);

  await swipeUp(page);

  await waitUntilPlaying(page, items[1]);
  await expect(page.locator(`video[src="${items[0].videoUrl}"]`)).toHaveJSProperty('paused', true);
});

test('acceptance check 6: a second tap on like removes the like', async ({ page }) => {
  const [episode] = await publishSeries(1);
  const getSavedEpisode = () => publicApi.get(`/episodes/${episode.id}`);
  await launchAs(page, await createViewer());
  const likeButton = page.getByRole('switch', { name: /^Like/ });

  await likeButton.click();
  await expect(likeButton).toHaveAccessibleName('Like, 1');
  await expect.poll(getSavedEpisode).toMatchObject({ likeCount: 1 });
  await likeButton.click();

  await expect(likeButton).toHaveAccessibleName('Like, 0');
  await expect.poll(getSavedEpisode).toMatchObject({ likeCount: 0 });
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByText('Liked', { exact: true }).click();
  await expect(page.getByText('No liked episodes yet')).toBeVisible();
});

test('acceptance check 10: For you loads in scored order when the Reranker times out', async ({
  page,
}) => {
  // The favorite tag's episode is the older one, so only its score can put it first.
  const [watchedEpisode, fantasyEpisode, horrorEpisode] = await publishTaggedEpisodes([
    'fantasy',
    'fantasy',
    'horror',
  ]);
  const viewer = await createViewer();
  await viewer.api.post('/watch-events', {
    episodeId: watchedEpisode.id,
    watchedSec: watchedEpisode.durationSec,
  });
  await controlApi.put('/reranker/mode/timeout');
  const feedResponse = page.waitForResponse(
    (response) =>
      response.url() === `${API_URL}/feed?tab=foryou` && response.request().method() === 'GET',
  );

  await launchAs(page, viewer);

  await waitUntilPlaying(page, fantasyEpisode);
  await expect(page.getByRole('alert')).toHaveCount(0);
  const response = await feedResponse;
  expect(await response.json()).toMatchObject({
    items: [{ id: fantasyEpisode.id }, { id: horrorEpisode.id }],
  });
  expect(await controlApi.get('/reranker/calls')).toMatchObject([{ topTags: ['fantasy'] }]);
});

test('acceptance check 11: an offline launch shows the cached feed and a retry banner', async ({
  page,
}) => {
  const [episode] = await publishSeries(1);
  await page.goto('/');
  await waitUntilPlaying(page, episode);
  // The browser's offline mode would also block the app's bundle, which a phone has installed.
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));

  await page.reload();

  await expect(page.getByText('Night Train')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(page.getByRole('alert').getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});
