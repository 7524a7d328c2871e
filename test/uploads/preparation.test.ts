import { waitFor } from '@testing-library/react-native';
import { cancelUpload, enqueueUpload, startUploadService } from '@/services/upload-service';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { serveEpisode } from '@/test/support/fake-episode-server';
import { fakeNativeModules } from '@/test/support/fake-native-modules';
import {
  COMPRESSED_VIDEO,
  fakeVideoTools,
  writeTemporaryFile,
} from '@/test/support/fake-video-tools';
import { enqueueVideo, MEGABYTE, waitUntilUploadEnds } from './support';

const HIGH_BITRATE_VIDEO = { sizeBytes: 11 * MEGABYTE, durationSec: 5 };
const { compressVideo, createThumbnail } = fakeVideoTools;
let server;
let stopService;

async function uploadVideo(videoValues) {
  const bytes = await enqueueVideo(server.episode, videoValues);
  await waitUntilUploadEnds();
  return bytes;
}

beforeEach(() => {
  server = serveEpisode({ status: 'uploading' });
  stopService = startUploadService(fakeNativeModules);
});

afterEach(() => stopService());

it('sends the compressed file of a high-bitrate video', async () => {
  await uploadVideo(HIGH_BITRATE_VIDEO);

  expect(server.receivedBytes.equals(COMPRESSED_VIDEO)).toBe(true);
});

it('keeps a frame of 1080×1920', async () => {
  await uploadVideo(HIGH_BITRATE_VIDEO);

  const [, { maxEdgePixels }] = compressVideo.mock.lastCall;
  expect(maxEdgePixels).toBe(1920);
});

it('uses a bitrate that fits 300 s with 256 kbit/s audio into 200 MB', async () => {
  await uploadVideo(HIGH_BITRATE_VIDEO);

  const [, { bitsPerSec }] = compressVideo.mock.lastCall;
  expect(((bitsPerSec + 256_000) * 300) / 8).toBeLessThan(200 * MEGABYTE);
});

it('keeps the extension of the picked file for the compressor', async () => {
  await uploadVideo(HIGH_BITRATE_VIDEO);

  const [videoUri] = compressVideo.mock.lastCall;
  expect(videoUri).toMatch(/\.MOV$/);
});

it.each([
  ['a small file', { sizeBytes: 9 * MEGABYTE, durationSec: 5 }],
  ['a low bitrate', { sizeBytes: 11 * MEGABYTE, durationSec: 60 }],
])('skips compression for %s', async (_name, videoValues) => {
  await uploadVideo(videoValues);

  expect(compressVideo).not.toHaveBeenCalled();
});

it('skips compression for a video that is too long to be accepted', async () => {
  fakeApi.respondTo('startUpload', createErrorResponse(422, 'video_rejected'));
  const asset = { uri: writeTemporaryFile({ length: 900 * MEGABYTE }), duration: 400_000 };

  await enqueueUpload(fakeNativeModules, server.episode.id, asset);
  await waitUntilUploadEnds();

  expect(compressVideo).not.toHaveBeenCalled();
});

it('sends the original when the compressor fails', async () => {
  compressVideo.mockRejectedValueOnce(new Error('Unsupported codec'));

  const bytes = await uploadVideo(HIGH_BITRATE_VIDEO);

  expect(server.receivedBytes.equals(bytes)).toBe(true);
});

it('sends the original when the compressed file is larger', async () => {
  compressVideo.mockResolvedValueOnce(writeTemporaryFile(Buffer.alloc(12 * MEGABYTE)));

  const bytes = await uploadVideo(HIGH_BITRATE_VIDEO);

  expect(server.receivedBytes.equals(bytes)).toBe(true);
});

it('sends a video whose thumbnail cannot be created', async () => {
  createThumbnail.mockRejectedValueOnce(new Error('Unsupported codec'));

  const bytes = await uploadVideo();

  expect(server.receivedBytes.equals(bytes)).toBe(true);
});

it('aborts the compression of a canceled upload', async () => {
  compressVideo.mockReturnValueOnce(new Promise(() => {}));
  await enqueueVideo(server.episode, HIGH_BITRATE_VIDEO);
  await waitFor(() => expect(compressVideo).toHaveBeenCalled());

  cancelUpload(server.episode.id);

  const [, { signal }] = compressVideo.mock.lastCall;
  expect(signal.aborted).toBe(true);
});
