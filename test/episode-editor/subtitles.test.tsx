import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { readFakeFile } from '@/test/support/fake-file-access';
import { writeTemporaryFile } from '@/test/support/fake-video-tools';
import { openEditor, pressButton } from './support';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const SHIFT_JIS_BYTES = [0x97, 0x92];

function setPickedFile(content) {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: writeTemporaryFile(content, '.srt'), name: 'storm.srt' }],
  });
}

function acceptTrack({ params }) {
  return { language: params.language, cueCount: 1 };
}

async function openSubtitles(subtitleLanguages = []) {
  const editor = await openEditor({ subtitleLanguages });
  await pressButton(editor.user, /Subtitles/);
  return editor;
}

/** Returns the request that saved the track. */
async function waitUntilSaved() {
  await screen.findByText(/subtitles saved\./);
  return fakeApi.getRequests('saveSubtitleTrack').at(-1);
}

beforeEach(() => {
  setPickedFile(Buffer.from(SHIFT_JIS_BYTES));
  fakeApi.respondTo('saveSubtitleTrack', acceptTrack);
  fakeApi.respondTo('getSubtitleTrack', {
    language: 'en',
    cues: [{ startSec: 0, endSec: 2, text: 'Hold on!' }],
  });
});

it('sends the bytes of the file undecoded', async () => {
  const { user } = await openSubtitles();

  await pressButton(user, 'Choose file');

  const { body } = await waitUntilSaved();
  expect([...body]).toEqual(SHIFT_JIS_BYTES);
});

it('defaults to the app’s language and UTF-8', async () => {
  const { user } = await openSubtitles();

  await pressButton(user, 'Choose file');

  expect(await waitUntilSaved()).toMatchObject({
    params: { language: 'en' },
    query: { encoding: 'UTF-8' },
  });
});

it('suggests a language that has no track', async () => {
  await openSubtitles(['en']);

  expect(await screen.findByLabelText('Language: 日本語')).toBeVisible();
});

it('attaches the file to the selected language', async () => {
  const { user } = await openSubtitles();

  await pressButton(user, /^Language:/);
  await user.press(await screen.findByRole('radio', { name: 'Español' }));
  await pressButton(user, 'Choose file');

  expect(await waitUntilSaved()).toHaveProperty('params.language', 'es');
});

it('quotes the first cue of a track', async () => {
  await openSubtitles(['en']);

  expect(await screen.findByText('1 line · Hold on!')).toBeVisible();
});

it('replaces the track of a row', async () => {
  const { user } = await openSubtitles(['en']);

  await pressButton(user, 'Replace English subtitles');

  expect(await waitUntilSaved()).toHaveProperty('params.language', 'en');
});

it('removes a track after a confirmation', async () => {
  const { user, server } = await openSubtitles(['en']);
  fakeApi.respondTo(
    'deleteSubtitleTrack',
    () => void server.updateEpisode({ subtitleLanguages: [] }),
  );

  await pressButton(user, 'Remove English subtitles');
  await pressButton(user, 'Remove');

  await waitFor(() =>
    expect(screen.queryByLabelText('Remove English subtitles')).not.toBeOnTheScreen(),
  );
});

it('refuses a file over 1 MB without reading it', async () => {
  setPickedFile(Buffer.alloc(1024 * 1024 + 1));
  const { user } = await openSubtitles();

  await pressButton(user, 'Choose file');

  expect(await screen.findByText(/can be up to 1 MB/)).toBeVisible();
  expect(readFakeFile).not.toHaveBeenCalled();
});

it.each([
  ['subtitle_encoding_invalid', /isn’t UTF-8 text/],
  ['subtitle_has_no_cues', /No subtitles were found/],
  ['validation_failed', /start or end times can’t be read/],
])('names the cause of %s', async (code, expectedMessage) => {
  fakeApi.respondTo('saveSubtitleTrack', createErrorResponse(400, code));
  const { user } = await openSubtitles();

  await pressButton(user, 'Choose file');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('sends an undecodable file again when another encoding is selected', async () => {
  fakeApi.respondTo('saveSubtitleTrack', createErrorResponse(400, 'subtitle_encoding_invalid'));
  const { user } = await openSubtitles();
  await pressButton(user, 'Choose file');
  await screen.findByText('Couldn’t add storm.srt');
  fakeApi.respondTo('saveSubtitleTrack', acceptTrack);

  await pressButton(user, /^Text encoding:/);
  await user.press(await screen.findByRole('radio', { name: /Shift_JIS/ }));

  expect(await waitUntilSaved()).toHaveProperty('query.encoding', 'Shift_JIS');
});
