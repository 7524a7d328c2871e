import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { dependencies, runJobs } from '../../support/test-server.ts';
import { fetchEpisode, listStoredFiles, processVideo, uploadVideo } from '../../support/uploads.ts';
import { generateVideo, rotateClockwise, runMediaCommand } from '../../support/videos.ts';

const textFile = Buffer.from('This is not a video.');

async function getFailureReason(content) {
  const { failureReason } = await processVideo(content);
  return failureReason;
}

it.each([
  [{ durationSec: 2 }, { code: 'duration_too_short', durationSec: 2 }],
  [
    { durationSec: 400, frameRate: 1 },
    { code: 'duration_too_long', durationSec: 400 },
  ],
  [{ size: '64x36' }, { code: 'invalid_orientation', width: 64, height: 36 }],
])('rejects a video with %o and reports the measured value', async (options, expectedReason) => {
  const content = await generateVideo(options);

  expect(await getFailureReason(content)).toEqual(expectedReason);
});

it('rejects a video that is horizontal only after its rotation', async () => {
  const content = rotateClockwise(await generateVideo({ size: '36x64' }));

  expect(await getFailureReason(content)).toMatchObject({ code: 'invalid_orientation' });
});

it('rejects a text file', async () => {
  expect(await getFailureReason(textFile)).toEqual({ code: 'decode_failed' });
});

it.each(['mp4', 'mkv'])(
  'reports a truncated %s file as undecodable, not as too long',
  async (extension) => {
    const options = '-movflags +faststart';
    const content = await generateVideo({ durationSec: 400, frameRate: 1, options, extension });

    const failureReason = await getFailureReason(content.subarray(0, content.length / 2));

    expect(failureReason).toEqual({ code: 'decode_failed' });
  },
);

it('rejects a file whose header is intact and whose frames are corrupt', async () => {
  const content = await generateVideo({ options: '-movflags +faststart' });
  content.fill(0xff, content.indexOf('mdat') + 4);

  expect(await getFailureReason(content)).toEqual({ code: 'decode_failed' });
});

it('does not take cover art for a video stream', async () => {
  const content = await runMediaCommand(
    'ffmpeg -f lavfi -i sine=d=4 -f lavfi -i testsrc=s=32x32:r=1:d=1 -c:v mjpeg -disposition:v attached_pic audio.mp4',
  );

  expect(await getFailureReason(content)).toEqual({ code: 'no_video_stream' });
});

it('does not open the local file that an uploaded playlist names', async () => {
  const videoPath = path.join(dependencies.config.MEDIA_DIRECTORY, 'private.mp4');
  await mkdir(path.dirname(videoPath), { recursive: true });
  await writeFile(videoPath, await generateVideo({ options: '-movflags +faststart' }));
  const playlist = `<MPD profiles="urn:mpeg:dash:profile:isoff-on-demand:2011" type="static"
    mediaPresentationDuration="PT3S"><Period><AdaptationSet mimeType="video/mp4">
    <Representation id="1" bandwidth="1"><BaseURL>${videoPath}</BaseURL></Representation>
    </AdaptationSet></Period></MPD>`;

  expect(await getFailureReason(Buffer.from(playlist))).toEqual({ code: 'decode_failed' });
});

it('deletes the bytes of a rejected file', async () => {
  await uploadVideo(textFile);

  await runJobs();

  expect(await listStoredFiles()).toEqual([]);
});

it('accepts a new file for a failed episode', async () => {
  const rejectedUpload = await uploadVideo(textFile);
  await runJobs();

  const upload = await uploadVideo(await generateVideo(), rejectedUpload);
  await runJobs();

  expect(await fetchEpisode(upload)).toMatchObject({ status: 'ready', failureReason: null });
});
