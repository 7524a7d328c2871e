import { createCreator, launchAs } from './support/accounts';
import { createSeries, uploadEpisode } from './support/catalog';
import { pickFile } from './support/editor';
import { expect, test } from './support/fixtures';

const SHIFT_JIS_TEXT = { text: '終電', bytes: [0x8f, 0x49, 0x93, 0x64] };

function createSrtFile(cueContent) {
  const header = Buffer.from('1\n00:00:00,000 --> 00:00:20,000\n');
  return {
    name: 'episode.srt',
    mimeType: 'text/plain',
    buffer: Buffer.concat([header, Buffer.from(cueContent)]),
  };
}

test.beforeEach(async ({ page }) => {
  const creator = await createCreator();
  const episode = await uploadEpisode(creator, await createSeries(creator));
  await launchAs(page, creator, `/studio/episodes/${episode.id}`);
  await page.getByRole('button', { name: 'Subtitles' }).click();
});

test('an attached subtitle file shows in the preview', async ({ page }) => {
  await pickFile(page, 'Choose file', createSrtFile('The last train is leaving.'));
  await page.getByRole('button', { name: 'Replace English subtitles' }).waitFor();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Preview' }).click();

  await expect(page.getByText('The last train is leaving.', { exact: true })).toBeVisible();
});

test('a Shift_JIS file is accepted once its encoding is selected', async ({ page }) => {
  await pickFile(page, 'Choose file', createSrtFile(SHIFT_JIS_TEXT.bytes));
  await page.getByText('It isn’t UTF-8 text.').waitFor();

  await page.getByRole('button', { name: 'Text encoding' }).click();
  await page.getByRole('radio', { name: 'Shift_JIS' }).click();

  await expect(page.getByText(`1 line · ${SHIFT_JIS_TEXT.text}`)).toBeVisible();
});
