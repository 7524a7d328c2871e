import { randomBytes } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { enqueueUpload } from '@/services/upload-service';
import { useUploadStore } from '@/store/upload-store';
import { fakeApi } from '@/test/support/fake-api';
import { fakeNativeModules } from '@/test/support/fake-native-modules';
import { writeTemporaryFile } from '@/test/support/fake-video-tools';

export const MEGABYTE = 1024 * 1024;

/** Returns the video's bytes. */
export async function enqueueVideo(episode, { sizeBytes = MEGABYTE, durationSec = 60 } = {}) {
  const bytes = randomBytes(sizeBytes);
  await enqueueUpload(fakeNativeModules, episode.id, {
    uri: writeTemporaryFile(bytes, '.MOV'),
    duration: durationSec * 1000,
    width: 1080,
    height: 1920,
  });
  return bytes;
}

export function waitUntilUploadEnds() {
  return waitFor(() => expect(useUploadStore.getState()).toEqual({}), { timeout: 30_000 });
}

export function waitForRequestCount(operationId, count) {
  // A failed toHaveLength would format every byte of the request bodies.
  return waitFor(() => expect(fakeApi.getRequests(operationId).length).toBe(count));
}
