import { createCreator, createViewer, launchAs } from './support/accounts';
import { createSeries, generateVideo, uploadEpisode } from './support/catalog';
import { launchNewEpisodeEditor, pickFile } from './support/editor';
import { expect, test } from './support/fixtures';

test('acceptance check 3: a published episode appears in another user’s feed, and its series is published', async ({
  page,
}) => {
  const creator = await createCreator();
  const videoPath = generateVideo(60);
  await launchAs(page, creator, '/studio');

  await page.getByRole('button', { name: 'New series' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Night Train');
  await page.getByRole('button', { name: 'Create series' }).click();
  await page.getByRole('button', { name: 'New episode' }).click();
  await pickFile(page, 'Choose video', videoPath);
  // The click waits until the episode is ready, which enables the button.
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: /Episode 1.*Published/ }).waitFor();

  await launchAs(page, await createViewer());
  await expect(page.getByRole('link', { name: /Night Train.*Episode 1/ })).toBeVisible();
  const { items } = await creator.api.get('/studio/series');
  expect(items).toMatchObject([
    { title: 'Night Train', status: 'published', totalDurationSec: 60 },
  ]);
});

test('an unpublished episode is absent from another user’s feed', async ({ page }) => {
  const creator = await createCreator();
  await uploadEpisode(creator, await createSeries(creator));

  await launchAs(page, await createViewer());

  await expect(page.getByText('Nothing new to watch')).toBeVisible();
});

test('the media of an unpublished episode is a 404 for another user until it is published', async ({
  request,
}) => {
  const creator = await createCreator();
  const episode = await uploadEpisode(creator, await createSeries(creator));
  const headers = { Authorization: `Bearer ${(await createViewer()).token}` };
  const unsignedUrls = [episode.videoUrl, episode.poster.url].map((url) => url.split('?')[0]);
  const getStatuses = () =>
    Promise.all(unsignedUrls.map(async (url) => (await request.get(url, { headers })).status()));

  const unpublishedStatuses = await getStatuses();
  await creator.api.post(`/episodes/${episode.id}/publish`);

  expect(unpublishedStatuses).toEqual([404, 404]);
  expect(await getStatuses()).toEqual([200, 200]);
});

test('acceptance check 4: a 400 s video fails with a duration reason, and Publish stays disabled', async ({
  page,
}) => {
  await launchNewEpisodeEditor(page, await createCreator());

  await pickFile(page, 'Choose video', generateVideo(400));

  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
  await expect(
    page.getByText('This video is 6:40 long. Episodes can be up to 5 minutes.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Publish', exact: true })).toBeDisabled();
});

test('an episode that failed in processing becomes ready with a new file', async ({ page }) => {
  await launchNewEpisodeEditor(page, await createCreator());
  await pickFile(page, 'Choose video', {
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('not a video'),
  });
  await page.getByText('isn’t a video we can read').waitFor();

  await pickFile(page, 'Choose new video', generateVideo(20));

  await expect(page.getByText('Ready to publish')).toBeVisible();
});
