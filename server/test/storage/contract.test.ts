import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createMediaKey } from '../../src/adapters/media-storage.ts';
import { createMediaUrl } from '../../src/modules/media/media-urls.ts';
import { dependencies, getRequestPath, httpServer } from '../support/test-server.ts';
import { isS3 } from './configured-storage.ts';

const groupId = randomUUID();
const otherGroupId = randomUUID();
const key = createMediaKey(groupId, 'video.mp4');
const content = randomBytes(1000);
let storage;

beforeEach(async () => {
  storage = dependencies.storage;
  await storage.writeObject(key, content);
});

afterEach(() => storage.deleteGroup(groupId));

async function readContent(objectKey) {
  return buffer(await storage.readObject(objectKey));
}

it('reads the bytes that were written', async () => {
  expect(await readContent(key)).toEqual(content);
});

it('replaces an object with an imported file', async () => {
  await storage.importFile(key, import.meta.filename);

  expect(await readContent(key)).toEqual(await readFile(import.meta.filename));
});

it('rejects a key that contains a path', async () => {
  await expect(storage.readObject(`${groupId}_../video.mp4`)).rejects.toThrow('key must be');
});

it('deletes an object', async () => {
  await storage.deleteObject(key);

  await expect(storage.readObject(key)).rejects.toThrow();
});

it('ignores the deletion of a missing object', async () => {
  const missingKey = createMediaKey(groupId, 'missing.bin');

  await expect(storage.deleteObject(missingKey)).resolves.toBeUndefined();
});

it('deletes a group', async () => {
  await storage.deleteGroup(groupId);

  await expect(storage.readObject(key)).rejects.toThrow();
});

it.each([undefined, 'video'])('keeps other groups when the prefix is %s', async (prefix) => {
  await storage.deleteGroup(otherGroupId, prefix);

  expect(await readContent(key)).toEqual(content);
});

it('deletes only the files of a group that have the prefix', async () => {
  const chunkKey = createMediaKey(groupId, 'chunk-1.bin');
  await storage.writeObject(chunkKey, content);

  await storage.deleteGroup(groupId, 'chunk-');

  await expect(storage.readObject(chunkKey)).rejects.toThrow();
  expect(await readContent(key)).toEqual(content);
});

describe('GET /media/:key', () => {
  function fetchMedia(access, options = {}) {
    const path = getRequestPath(createMediaUrl(dependencies.config, key, access));
    return fetch(`http://127.0.0.1:${httpServer.address().port}${path}`, options);
  }

  it('answers 200 with the whole video when there is no Range header', async () => {
    const response = await fetchMedia('signed');

    expect(response.status).toBe(200);
    expect(response.headers.get('content-type')).toBe('video/mp4');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
  });

  it('answers 206 with the requested range', async () => {
    const response = await fetchMedia('signed', { headers: { Range: 'bytes=10-19' } });

    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe('bytes 10-19/1000');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(content.subarray(10, 20));
  });

  it('answers 416 to a range past the end', async () => {
    const response = await fetchMedia('signed', { headers: { Range: 'bytes=1000-' } });

    expect(response.status).toBe(416);
  });

  it('answers 404 for a deleted object', async () => {
    await storage.deleteObject(key);

    expect((await fetchMedia('signed')).status).toBe(404);
  });

  it('checks access before it serves or redirects', async () => {
    expect((await fetchMedia('public', { redirect: 'manual' })).status).toBe(404);
  });

  it('redirects only to an S3 store', async () => {
    const response = await fetchMedia('signed', { method: 'HEAD', redirect: 'manual' });

    expect(response.status).toBe(isS3 ? 302 : 200);
  });
});
