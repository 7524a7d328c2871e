import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { uploads } from '../../src/db/schema/index.ts';
import { MIN_CHUNK_BYTES } from '../../src/modules/uploads/append-chunk.ts';
import { processUploadJob } from '../../src/modules/uploads/process-upload.ts';
import { createCreatorWithEpisode } from './factories.ts';
import { createClient, dependencies, getRequestPath, httpServer, runJobs } from './test-server.ts';

/** Declares an upload of `content`, for a new episode unless `target` has a creator and an episode. */
export async function startUpload(content, target = undefined) {
  target ??= await createCreatorWithEpisode({ status: 'uploading' });
  const path = `/episodes/${target.episode.id}/upload`;
  const { client } = target.creator;
  const { body } = await client.put(path).send({ sizeBytes: content.length }).expect(200);
  return { ...target, client, path, content, uploadId: body.uploadId };
}

export function sendChunk({ client, path, content, uploadId }, offset, length = MIN_CHUNK_BYTES) {
  return client
    .post(path)
    .set({ 'Upload-Id': uploadId, 'Upload-Offset': offset })
    .type('application/octet-stream')
    .send(content.subarray(offset, offset + length));
}

/** Sends the first half of a chunk, and resolves when the server has received the request. */
export async function sendHalfChunk(
  { creator, path, content, uploadId },
  offset,
  serverUrl = `http://127.0.0.1:${httpServer.address().port}`,
) {
  const chunk = content.subarray(offset, offset + MIN_CHUNK_BYTES);
  const request = http.request(serverUrl + path, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${creator.token}`,
      'Content-Length': chunk.length,
      Expect: '100-continue',
      'Upload-Id': uploadId,
      'Upload-Offset': offset,
    },
  });
  const status = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    (error) => error.code,
  );
  request.write(chunk.subarray(0, chunk.length / 2));
  await once(request, 'continue');

  return {
    disconnect: () => request.destroy(),
    sendRemainder() {
      request.end(chunk.subarray(chunk.length / 2));
      return status;
    },
  };
}

export async function getUploadOffset({ client, path }) {
  const { headers } = await client.head(path).expect(204);
  return Number(headers['upload-offset']);
}

export async function sendRemainingChunks(upload) {
  let offset = await getUploadOffset(upload);
  while (offset < upload.content.length) {
    const { headers } = await sendChunk(upload, offset).expect(204);
    offset = Number(headers['upload-offset']);
  }
}

/** Leaves the episode in `processing`. */
export async function uploadVideo(content, target = undefined) {
  const upload = await startUpload(content, target);
  await sendRemainingChunks(upload);
  return upload;
}

export async function fetchEpisode({ creator, episode }) {
  const { body } = await creator.client.get(`/episodes/${episode.id}`).expect(200);
  return body;
}

/** Uploads and processes `content`, and returns the episode. */
export async function processVideo(content) {
  const upload = await uploadVideo(content);
  await runJobs([processUploadJob]);
  return fetchEpisode(upload);
}

export async function downloadMedia(url) {
  const { body } = await createClient().get(getRequestPath(url)).responseType('blob').expect(200);
  return body;
}

export function computeChecksum(content) {
  return createHash('sha256').update(content).digest('hex');
}

/** The checksum of the recorded chunks of the only upload. */
export async function computeUploadedChecksum() {
  const [{ chunkKeys }] = await dependencies.db.select().from(uploads);
  const chunks = chunkKeys.map(async (key) => buffer(await dependencies.storage.readObject(key)));
  return computeChecksum(Buffer.concat(await Promise.all(chunks)));
}

export async function listStoredFiles() {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(dependencies.config.MEDIA_DIRECTORY, options);
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
