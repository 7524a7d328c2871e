import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createDiskStorage } from '../../src/adapters/disk-storage.ts';
import { MINUTE_MS } from '../../src/time.ts';
import { createCreatorWithEpisode } from '../support/factories.ts';
import { createClient, dependencies, getRequestPath } from '../support/test-server.ts';

describe('a media key', () => {
  it.each([
    '..%2Favatar.jpg',
    '%2E%2E%2Favatar.jpg',
    '{id}_..%2F..%2Favatar.jpg',
    '{id}_..%252F..%252Favatar.jpg',
    '{id}_..%5C..%5Cavatar.jpg',
    '{id}_avatar%2F..%2F..%2F..%2Favatar.jpg',
    '{id}%2F..%2F.._avatar.jpg',
    '.._avatar.jpg',
  ])('%s cannot read a file outside the media directory', async (keyTemplate) => {
    const { episode } = await createCreatorWithEpisode();
    const parentDirectory = dependencies.config.MEDIA_DIRECTORY;
    await mkdir(path.join(parentDirectory, 'media', episode.id), { recursive: true });
    await writeFile(path.join(parentDirectory, 'avatar.jpg'), 'outside');
    dependencies.storage = createDiskStorage(path.join(parentDirectory, 'media'));

    const response = await createClient().get(`/media/${keyTemplate.replace('{id}', episode.id)}`);

    expect(response.status).toBe(404);
  });

  it('with a path separator is also refused by the storage', async () => {
    const key = `${randomUUID()}_../avatar.jpg`;

    const writeObject = async () => dependencies.storage.writeObject(key, Buffer.from('image'));

    await expect(writeObject).rejects.toThrow('key must be');
  });
});

describe('a signed URL', () => {
  async function createSignedUrl() {
    const { creator, episode } = await createCreatorWithEpisode({ visibility: 'private' });
    await dependencies.storage.writeObject(episode.videoKey, Buffer.from('video'));
    const response = await creator.client.get(`/episodes/${episode.id}`);
    return new URL(response.body.videoUrl);
  }

  const getStatus = async (url) => (await createClient().get(getRequestPath(url.href))).status;

  afterEach(() => vi.useRealTimers());

  it('is valid after 14 minutes', async () => {
    const url = await createSignedUrl();

    vi.setSystemTime(Date.now() + 14 * MINUTE_MS);

    expect(await getStatus(url)).toBe(200);
  });

  it('is refused after 30 minutes', async () => {
    const url = await createSignedUrl();

    vi.setSystemTime(Date.now() + 30 * MINUTE_MS);

    expect(await getStatus(url)).toBe(404);
  });

  it.each([
    ['a later expiry', 'expires', String(Date.UTC(2999, 0))],
    ['another signature', 'signature', '0'.repeat(64)],
    ['a multibyte signature', 'signature', 'あ'.repeat(64)],
    ['an empty signature', 'signature', ''],
  ])('is refused with %s', async (_description, name, value) => {
    const url = await createSignedUrl();

    url.searchParams.set(name, value);

    expect(await getStatus(url)).toBe(404);
  });

  it('is refused with the key of another video', async () => {
    const url = await createSignedUrl();

    url.pathname = (await createSignedUrl()).pathname;

    expect(await getStatus(url)).toBe(404);
  });
});
