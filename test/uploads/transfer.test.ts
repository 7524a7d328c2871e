import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { queryClient } from '@/services/query-client';
import { endSession } from '@/services/session';
import { cancelUpload, startUploadService } from '@/services/upload-service';
import { useNetworkStore } from '@/store/network-store';
import { resetStore } from '@/store/store-lifecycle';
import { useUploadStore } from '@/store/upload-store';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { serveEpisode } from '@/test/support/fake-episode-server';
import { fakeFileAccess, fakeFiles, readFakeFile } from '@/test/support/fake-file-access';
import { fakeNativeModules } from '@/test/support/fake-native-modules';
import { writeTemporaryFile } from '@/test/support/fake-video-tools';
import { enqueueVideo, MEGABYTE, waitForRequestCount, waitUntilUploadEnds } from './support';

const showToast = jest.spyOn(Toast, 'show');
let server;
let stopService;

function getToastMessages() {
  return showToast.mock.calls.map(([{ text1 }]) => text1);
}

function dropConnection() {
  throw new TypeError('Network request failed');
}

/** Returns the video's bytes, once the server has its first chunk and has stalled on the second. */
async function startStalledUpload() {
  server.stallSecondChunk();
  const bytes = await enqueueVideo(server.episode);
  await waitForRequestCount('appendChunk', 2);
  return bytes;
}

/** Discards the state in memory, and starts the service from the state in AsyncStorage. */
async function relaunchService() {
  stopService();
  const savedState = await AsyncStorage.getItem('hitokoma.uploads');
  resetStore(useUploadStore);
  await AsyncStorage.setItem('hitokoma.uploads', savedState);
  await useUploadStore.persist.rehydrate();
  stopService = startUploadService(fakeNativeModules);
}

beforeEach(() => {
  server = serveEpisode({ status: 'uploading' });
  stopService = startUploadService(fakeNativeModules);
});

afterEach(() => {
  stopService();
  jest.useRealTimers();
});

describe('a complete upload', () => {
  it('delivers the bytes of the file', async () => {
    const bytes = await enqueueVideo(server.episode, { sizeBytes: 5 * MEGABYTE + 1 });

    await waitUntilUploadEnds();

    expect(server.receivedBytes.equals(bytes)).toBe(true);
  });

  it('reads one chunk at a time, of a size that the server accepts', async () => {
    await enqueueVideo(server.episode, { sizeBytes: 10 * MEGABYTE });

    await waitUntilUploadEnds();

    const readLengths = readFakeFile.mock.calls.map(([, , lengthBytes]) => lengthBytes);
    expect(readLengths).toHaveLength(fakeApi.getRequests('appendChunk').length);
    expect(Math.min(...readLengths)).toBeGreaterThanOrEqual(256 * 1024);
    expect(Math.max(...readLengths)).toBeLessThanOrEqual(4 * MEGABYTE);
  });

  it.each([
    [60, { sizeBytes: MEGABYTE, durationSec: 60 }],
    [0, { sizeBytes: MEGABYTE }],
  ])('with a measured duration of %i s declares %j', async (durationSec, expectedBody) => {
    await enqueueVideo(server.episode, { durationSec });

    await waitUntilUploadEnds();

    expect(fakeApi.getRequests('startUpload')[0].body).toEqual(expectedBody);
  });

  it('deletes its files', async () => {
    await enqueueVideo(server.episode);

    await waitUntilUploadEnds();

    await waitFor(() => expect([...fakeFiles.keys()]).toEqual([]));
  });

  it('invalidates the queries', async () => {
    queryClient.setQueryData(['studio', 'series'], []);
    await enqueueVideo(server.episode);

    await waitUntilUploadEnds();

    expect(queryClient.getQueryState(['studio', 'series']).isInvalidated).toBe(true);
  });
});

describe('an interrupted upload', () => {
  it('sends no request while offline', async () => {
    jest.useFakeTimers();
    useNetworkStore.setState({ isOnline: false });
    await enqueueVideo(server.episode);

    await jest.advanceTimersByTimeAsync(600_000);

    expect(fakeApi.getRequests('startUpload')).toEqual([]);
  });

  it('resumes on reconnect, without waiting for the stalled request', async () => {
    const bytes = await startStalledUpload();

    useNetworkStore.setState({ isOnline: false });
    useNetworkStore.setState({ isOnline: true });

    await waitUntilUploadEnds();
    expect(server.receivedBytes.equals(bytes)).toBe(true);
  });

  it('resumes at the server’s offset after a relaunch', async () => {
    const bytes = await startStalledUpload();
    server.receivedBytes = bytes.subarray(0, MEGABYTE / 2);

    await relaunchService();

    await waitUntilUploadEnds();
    expect(fakeApi.getRequests('appendChunk')[2].headers['upload-offset']).toBe(
      String(MEGABYTE / 2),
    );
    expect(server.receivedBytes.equals(bytes)).toBe(true);
  });

  it.each([
    ['a dropped connection', dropConnection],
    ['a 409', () => createErrorResponse(409, 'upload_offset_mismatch')],
    ['a 429', () => createErrorResponse(429, 'rate_limited')],
    ['a 500', () => createErrorResponse(500, 'internal_error')],
    ['a proxy’s 502', () => new Response('Bad Gateway', { status: 502 })],
    ['a 507', () => createErrorResponse(507, 'storage_full')],
  ])('continues after %s', async (_name, responder) => {
    server.interceptSecondChunk(responder);
    const bytes = await enqueueVideo(server.episode);

    await waitUntilUploadEnds();

    expect(server.receivedBytes.equals(bytes)).toBe(true);
  });

  it('does not repeat a last chunk whose response was lost', async () => {
    fakeApi.respondTo('appendChunk', (request) => {
      server.appendChunk(request);
      dropConnection();
    });
    await enqueueVideo(server.episode, { sizeBytes: 100 });

    await waitUntilUploadEnds();

    expect(fakeApi.getRequests('appendChunk')).toHaveLength(1);
  });

  it('doubles the delay between retries, up to 30 s', async () => {
    jest.useFakeTimers({ now: 0, doNotFake: ['queueMicrotask', 'nextTick'] });
    const requestTimesSec = [];
    fakeApi.respondTo('startUpload', () => {
      requestTimesSec.push(Math.round(Date.now() / 1000));
      dropConnection();
    });
    await enqueueVideo(server.episode);

    await jest.advanceTimersByTimeAsync(100_000);

    expect(requestTimesSec).toEqual([0, 0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it('starts again when the server has expired it', async () => {
    const bytes = await startStalledUpload();
    server.upload = null;
    server.updateEpisode({ status: 'failed', failureReason: { code: 'upload_expired' } });

    await relaunchService();

    await waitUntilUploadEnds();
    expect(server.receivedBytes.equals(bytes)).toBe(true);
  });
});

describe('an upload that cannot succeed', () => {
  it('stops when another device has superseded it', async () => {
    server.interceptSecondChunk(() => createErrorResponse(410, 'upload_superseded'));
    await enqueueVideo(server.episode);

    await waitUntilUploadEnds();

    expect(getToastMessages()).toEqual(['An upload stopped. A newer upload replaced this one.']);
  });

  it('stops when a chunk is refused for lost access', async () => {
    server.interceptSecondChunk(() => createErrorResponse(404, 'not_found'));
    await enqueueVideo(server.episode);

    await waitUntilUploadEnds();

    expect(getToastMessages()).toEqual([expect.stringContaining('you can no longer edit it')]);
  });

  it('stops when access was lost before a relaunch', async () => {
    await startStalledUpload();
    fakeApi.respondTo('getUploadOffset', new Response(null, { status: 404 }));

    await relaunchService();

    await waitUntilUploadEnds();
    expect(getToastMessages()).toEqual([expect.stringContaining('you can no longer edit it')]);
  });

  it('stops when its file is missing', async () => {
    await startStalledUpload();
    fakeFiles.clear();

    await relaunchService();

    await waitUntilUploadEnds();
    expect(getToastMessages()).toEqual([expect.stringContaining('can’t be read on this device')]);
  });

  it.each([
    [413, 'payload_too_large'],
    [422, 'video_rejected'],
  ])('sends no chunk after a %i to its declaration', async (status, code) => {
    fakeApi.respondTo('startUpload', createErrorResponse(status, code));
    await enqueueVideo(server.episode);

    await waitUntilUploadEnds();

    expect(fakeApi.getRequests('appendChunk')).toEqual([]);
  });

  it('is refused for an empty file', async () => {
    await expect(enqueueVideo(server.episode, { sizeBytes: 0 })).rejects.toThrow('is empty');
  });
});

describe.each([
  ['a cancellation', () => cancelUpload(server.episode.id)],
  ['a sign-out', endSession],
])('%s', (_name, stopUpload) => {
  it('aborts the request in flight', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await startStalledUpload();
    const [, { signal }] = fetchSpy.mock.lastCall;

    stopUpload();

    expect(signal.aborted).toBe(true);
  });

  it('deletes the files of a running upload', async () => {
    await startStalledUpload();

    stopUpload();

    await waitFor(() => expect([...fakeFiles.keys()]).toEqual([]));
  });

  it('deletes the files of a paused upload', async () => {
    await startStalledUpload();
    useNetworkStore.setState({ isOnline: false });

    stopUpload();

    await waitFor(() => expect([...fakeFiles.keys()]).toEqual([]));
  });
});

it('deletes the files of no upload at launch', async () => {
  await fakeFileAccess.storeFile(writeTemporaryFile(Buffer.from('video')), 'orphan_original.mp4');

  await relaunchService();

  await waitFor(() => expect([...fakeFiles.keys()]).toEqual([]));
});
