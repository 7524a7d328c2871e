import { createCreator } from './support/accounts';
import { generateVideo } from './support/catalog';
import { launchNewEpisodeEditor, pickFile } from './support/editor';
import { expect, test } from './support/fixtures';

const FIRST_CHUNK_BYTES = 256 * 1024;

/** Picks a video, and never answers its second chunk. Returns the growing list of chunk offsets. */
async function startStalledUpload(page) {
  const offsets = [];
  await page.route('**/episodes/*/upload', async (route, request) => {
    if (request.method() !== 'POST') return route.continue();
    offsets.push(Number(request.headers()['upload-offset']));
    if (offsets.length !== 2) await route.continue();
  });
  await pickFile(page, 'Choose video', generateVideo(60));
  await expect.poll(() => offsets).toHaveLength(2);
  return offsets;
}

test('an upload interrupted by going offline resumes at its offset', async ({ page, context }) => {
  await launchNewEpisodeEditor(page, await createCreator());
  const offsets = await startStalledUpload(page);

  await context.setOffline(true);
  await page.getByText('Continues when you’re back online.').waitFor();
  await context.setOffline(false);

  await expect(page.getByText('Ready to publish')).toBeVisible();
  expect(offsets.slice(0, 3)).toEqual([0, FIRST_CHUNK_BYTES, FIRST_CHUNK_BYTES]);
});

test('an upload interrupted by a relaunch resumes at its offset', async ({ page }) => {
  await launchNewEpisodeEditor(page, await createCreator());
  const offsets = await startStalledUpload(page);

  await page.goto('/studio');

  await expect(page.getByText('Episode 1 is ready to publish')).toBeVisible();
  expect(offsets.slice(0, 3)).toEqual([0, FIRST_CHUNK_BYTES, FIRST_CHUNK_BYTES]);
});
