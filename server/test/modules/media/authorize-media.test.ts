import { afterEach, expect, it, vi } from 'vitest';
import { createMediaKey } from '../../../src/adapters/media-storage.ts';
import { createMediaUrl } from '../../../src/modules/media/media-urls.ts';
import { MINUTE_MS } from '../../../src/time.ts';
import { createCreatorWithEpisode } from '../../support/factories.ts';
import { createClient, dependencies, getRequestPath } from '../../support/test-server.ts';

afterEach(() => vi.useRealTimers());

async function createStoredEpisode(values = {}) {
  const { episode } = await createCreatorWithEpisode(values);
  const keys = [episode.videoKey, episode.poster.key, episode.poster.thumbnailKey];
  for (const key of keys) await dependencies.storage.writeObject(key, Buffer.from('content'));
  return { ...episode, keys };
}

function getSignedPath(key) {
  return getRequestPath(createMediaUrl(dependencies.config, key, 'signed'));
}

async function getUnsignedStatuses(keys) {
  const responses = await Promise.all(keys.map((key) => createClient().get(`/media/${key}`)));
  return responses.map(({ status }) => status);
}

it("serves a public episode's video and posters without a token", async () => {
  const { keys } = await createStoredEpisode();

  expect(await getUnsignedStatuses(keys)).toEqual([200, 200, 200]);
});

it.each([
  { status: 'ready' },
  { visibility: 'private' },
  { moderationState: 'hidden' },
  { moderationState: 'removed' },
])('answers 404 for the media of an episode with %o', async (values) => {
  const { keys } = await createStoredEpisode(values);

  expect(await getUnsignedStatuses(keys)).toEqual([404, 404, 404]);
});

it('lets shared caches keep a public video for 5 minutes', async () => {
  const { videoKey } = await createStoredEpisode();

  const { headers } = await createClient().get(`/media/${videoKey}`);

  expect(headers['cache-control']).toBe('public, max-age=300');
});

it('serves a signed URL, for private caches only', async () => {
  const { videoKey } = await createStoredEpisode({ status: 'ready' });

  const response = await createClient().get(getSignedPath(videoKey));

  expect(response.status).toBe(200);
  expect(response.headers['cache-control']).toMatch(/^private/);
});

it('refuses an expired signature', async () => {
  const { videoKey } = await createStoredEpisode({ status: 'ready' });
  const path = getSignedPath(videoKey);
  vi.setSystemTime(Date.now() + 31 * MINUTE_MS);

  const response = await createClient().get(path);

  expect(response.status).toBe(404);
});

it('refuses the signature of another key', async () => {
  const { videoKey, poster } = await createStoredEpisode({ status: 'ready' });

  const response = await createClient().get(
    getSignedPath(poster.key).replace(poster.key, videoKey),
  );

  expect(response.status).toBe(404);
});

it('never serves a chunk, even of a public episode and with a signature', async () => {
  const { id } = await createStoredEpisode();
  const chunkKey = createMediaKey(id, 'chunk.bin');
  await dependencies.storage.writeObject(chunkKey, Buffer.from('content'));

  const response = await createClient().get(getSignedPath(chunkKey));

  expect(response.status).toBe(404);
});

it('answers 404 for a malformed key', async () => {
  expect(await getUnsignedStatuses(['video.mp4', '..%2Fcover.jpg'])).toEqual([404, 404]);
});
