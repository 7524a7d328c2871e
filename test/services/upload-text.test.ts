import { i18n } from '@/locales';
import { describeFailureReason, describeTransfer, describeVideo } from '@/services/upload-text';

const MEGABYTE = 1024 * 1024;

it.each([
  [
    { code: 'duration_too_long', durationSec: 400.02 },
    'This video is 6:40 long. Episodes can be up to 5 minutes.',
  ],
  [{ code: 'duration_too_long', durationSec: 300.4 }, '5:01 long'],
  [{ code: 'duration_too_short', durationSec: 2.89 }, '2.8 seconds long'],
  [{ code: 'file_too_large', sizeBytes: 200 * MEGABYTE + 1 }, 'is 200.1 MB'],
  [{ code: 'invalid_orientation', width: 1920, height: 1080 }, 'is 1920×1080'],
])('describes %j with its measured value', (reason, expectedText) => {
  expect(describeFailureReason(reason)).toContain(expectedText);
});

it('describes a failure in Japanese', async () => {
  await i18n.changeLanguage('ja');

  expect(describeFailureReason({ code: 'duration_too_long', durationSec: 400 })).toBe(
    'この動画の長さは6:40です。投稿できるのは5分までです。',
  );
});

it.each([
  [MEGABYTE, '26.0 of 38.0 MB · about 12 s left'],
  [null, '26.0 of 38.0 MB'],
])('describes a transfer at %p bytes per second', (bytesPerSec, expectedText) => {
  const upload = { offsetBytes: 26 * MEGABYTE, sizeBytes: 38 * MEGABYTE, bytesPerSec };

  expect(describeTransfer(upload)).toBe(expectedText);
});

it('omits a duration that the picker could not measure', () => {
  expect(describeVideo({ durationSec: 0, width: 360, height: 640 })).toBe('360 × 640');
});
