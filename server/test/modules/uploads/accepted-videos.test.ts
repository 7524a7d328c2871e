import { expect, it } from 'vitest';
import { runJobs } from '../../support/test-server.ts';
import {
  downloadMedia,
  getUploadOffset,
  listStoredFiles,
  processVideo,
  uploadVideo,
} from '../../support/uploads.ts';
import {
  computeVideoStreamChecksum,
  generateVideo,
  probeVideo,
  rotateClockwise,
} from '../../support/videos.ts';

async function convertVideo(content) {
  const { videoUrl } = await processVideo(content);
  return downloadMedia(videoUrl);
}

async function getOutputStreams(content) {
  const { streams } = await probeVideo(await convertVideo(content));
  return streams;
}

it('makes the episode ready, with its measurements', async () => {
  const episode = await processVideo(await generateVideo({ durationSec: 60 }));

  expect(episode).toMatchObject({ status: 'ready', durationSec: 60, width: 36, height: 64 });
});

it('remuxes an eligible file without encoding it', async () => {
  const content = await generateVideo({ hasAudio: true });

  const output = await convertVideo(content);

  expect(await computeVideoStreamChecksum(output)).toBe(await computeVideoStreamChecksum(content));
});

it('writes the index before the media data', async () => {
  const output = await convertVideo(await generateVideo());

  expect(output.indexOf('moov')).toBeLessThan(output.indexOf('mdat'));
});

it('removes the location and other metadata', async () => {
  const options = '-metadata location=+35.6812+139.7671/ -metadata title=Draft';

  const { format } = await probeVideo(await convertVideo(await generateVideo({ options })));

  expect(format.tags).not.toHaveProperty('location');
  expect(format.tags).not.toHaveProperty('title');
});

it.each([
  ['webm', '-c:v libvpx-vp9 -c:a libopus'],
  ['mov', '-c:v prores -pix_fmt yuv422p10le -c:a pcm_s24le -ar 96000'],
  ['mkv', '-c:v libx265 -c:a ac3 -ac 6'],
  ['avi', '-c:v libx264 -c:a pcm_s16le'],
])('converts %s with %s to H.264 and AAC', async (extension, options) => {
  const content = await generateVideo({ extension, options, hasAudio: true });

  expect(await getOutputStreams(content)).toMatchObject([
    { codec_name: 'h264', pix_fmt: 'yuv420p', nb_frames: '12' },
    { codec_name: 'aac', sample_rate: '48000', channels: expect.toBeOneOf([1, 2]) },
  ]);
});

it('accepts a WebM file with no duration in its header', async () => {
  const content = await generateVideo({ extension: 'webm', options: '-live 1', durationSec: 5 });

  expect(await processVideo(content)).toMatchObject({ status: 'ready', durationSec: 5 });
});

it('applies the rotation to the pixels', async () => {
  const content = rotateClockwise(await generateVideo({ size: '64x36' }));

  const [stream] = await getOutputStreams(content);

  expect(stream).toMatchObject({ width: 36, height: 64 });
  expect(stream).not.toHaveProperty('side_data_list');
});

it('makes non-square pixels square', async () => {
  const content = await generateVideo({ size: '72x64', options: '-vf setsar=1/2' });

  const [stream] = await getOutputStreams(content);

  expect(stream).toMatchObject({ width: 36, height: 64, sample_aspect_ratio: '1:1' });
});

it('makes odd dimensions even', async () => {
  const content = await generateVideo({ size: '37x65', options: '-pix_fmt yuv444p' });

  expect(await getOutputStreams(content)).toMatchObject([{ width: 36, height: 64 }]);
});

it('deinterlaces', async () => {
  const content = await generateVideo({ options: '-flags +ildct' });

  expect(await getOutputStreams(content)).toMatchObject([{ field_order: 'progressive' }]);
});

it.each([
  [12, '12/1'],
  [24, '24/1'],
  [120, '60/1'],
])('encodes %i fps at %s', async (frameRate, expectedRate) => {
  const content = await generateVideo({ frameRate, options: '-c:v mpeg4' });

  expect(await getOutputStreams(content)).toMatchObject([{ avg_frame_rate: expectedRate }]);
});

it('keeps every frame of variable-rate video', async () => {
  const options = "-vf select='lt(n,30)+not(mod(n,10))' -fps_mode vfr -c:v mpeg4";
  const content = await generateVideo({ frameRate: 30, durationSec: 4, options });

  expect(await getOutputStreams(content)).toMatchObject([{ nb_frames: '39' }]);
});

it('keeps only the video, the poster and its thumbnail', async () => {
  const { uploadId } = await uploadVideo(await generateVideo());

  await runJobs();

  expect((await listStoredFiles()).sort()).toEqual([
    `${uploadId}-poster-thumbnail.jpg`,
    `${uploadId}-poster.jpg`,
    `${uploadId}-video.mp4`,
  ]);
});

it('still reports the final offset after processing', async () => {
  const upload = await uploadVideo(await generateVideo());

  await runJobs();

  expect(await getUploadOffset(upload)).toBe(upload.content.length);
});
