import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState } from 'react-native';
import { createVideoThumbnail, Video } from 'react-native-compressor';
import { videoTools } from '@/native/video-tools';
import { createDeferred } from '@/test/support/fake-api';

jest.mock('react-native-compressor', () => ({
  createVideoThumbnail: jest.fn(),
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));

const VIDEO_URI = 'file:///documents/video.mov';
const OUTPUT_URI = 'file:///cache/output.mp4';
const appStateEmitter = new EventEmitter();

function setAppState(status) {
  AppState.currentState = status;
  appStateEmitter.emit('change', status);
}

function compressVideo({ signal = new AbortController().signal, onProgress = jest.fn() } = {}) {
  return videoTools.compressVideo(VIDEO_URI, {
    maxEdgePixels: 1920,
    bitsPerSec: 4_000_000,
    signal,
    onProgress,
  });
}

/** The library's next compression runs until the returned function settles it. */
function deferNextCompression() {
  const { promise, resolve } = createDeferred();
  Video.compress.mockImplementationOnce((_uri, { getCancellationId }) => {
    getCancellationId('compression-1');
    return promise;
  });
  return resolve;
}

beforeEach(() => {
  Video.compress.mockResolvedValue(OUTPUT_URI);
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateEmitter.on(eventName, listener);
    return { remove: () => appStateEmitter.off(eventName, listener) };
  });
});

it.each([
  [68_500, 68.5],
  [null, 0],
  [NaN, 0],
])('converts the picker’s duration %p to %p s', (duration, expectedDurationSec) => {
  expect(videoTools.getDurationSec({ duration })).toBe(expectedDurationSec);
});

it.each(['/cache/thumb.jpeg', 'file:///cache/thumb.jpeg'])(
  'returns the thumbnail %s as a URI',
  async (path) => {
    createVideoThumbnail.mockResolvedValue({ path });

    expect(await videoTools.createThumbnail(VIDEO_URI)).toBe('file:///cache/thumb.jpeg');
  },
);

it('compresses in manual mode, at the given size and bitrate', async () => {
  const onProgress = jest.fn();

  await compressVideo({ onProgress });

  expect(Video.compress).toHaveBeenCalledWith(
    VIDEO_URI,
    expect.objectContaining({ compressionMethod: 'manual', maxSize: 1920, bitrate: 4_000_000 }),
    onProgress,
  );
});

it('runs one compression at a time', async () => {
  const settleFirst = deferNextCompression();
  const results = Promise.all([compressVideo(), compressVideo()]);
  await flushPromises();
  const concurrentCount = Video.compress.mock.calls.length;

  settleFirst(OUTPUT_URI);
  await results;

  expect(concurrentCount).toBe(1);
});

it('cancels the library’s compression on abort', async () => {
  const controller = new AbortController();
  deferNextCompression();
  const result = compressVideo({ signal: controller.signal });
  await flushPromises();

  controller.abort();

  await expect(result).rejects.toThrow('canceled');
  expect(Video.cancelCompression).toHaveBeenCalledWith('compression-1');
});

it('cancels nothing on an abort after the compression has ended', async () => {
  const controller = new AbortController();
  deferNextCompression()(OUTPUT_URI);
  await compressVideo({ signal: controller.signal });

  controller.abort();

  expect(Video.cancelCompression).not.toHaveBeenCalled();
});

it('does not start a compression that is already aborted', async () => {
  await expect(compressVideo({ signal: AbortSignal.abort() })).rejects.toThrow('canceled');

  expect(Video.compress).not.toHaveBeenCalled();
});

it('rejects when the library fails in the foreground', async () => {
  Video.compress.mockRejectedValueOnce(new Error('Unsupported codec'));

  await expect(compressVideo()).rejects.toThrow('Unsupported codec');
});

it('repeats a compression that failed in the background once the app is active', async () => {
  const settleFirst = deferNextCompression();
  const result = compressVideo();
  await flushPromises();
  setAppState('background');
  settleFirst(Promise.reject(new Error('Operation Interrupted')));
  await flushPromises();
  const callCountInBackground = Video.compress.mock.calls.length;

  setAppState('active');

  expect(await result).toBe(OUTPUT_URI);
  expect(callCountInBackground).toBe(1);
});
