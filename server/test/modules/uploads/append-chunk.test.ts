import { randomBytes } from 'node:crypto';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { createBoss } from '../../../src/adapters/job-queue.ts';
import { closeDependencies, createDependencies } from '../../../src/dependencies.ts';
import { startApi, stopApi } from '../../../src/lifecycle.ts';
import { MAX_CHUNK_BYTES, MIN_CHUNK_BYTES } from '../../../src/modules/uploads/append-chunk.ts';
import { processUploadJob } from '../../../src/modules/uploads/process-upload.ts';
import {
  addMember,
  createCreator,
  createEpisode,
  createProduction,
  createSeries,
} from '../../support/factories.ts';
import { dependencies, httpServer } from '../../support/test-server.ts';
import {
  computeChecksum,
  computeUploadedChecksum,
  fetchEpisode,
  getUploadOffset,
  listStoredFiles,
  sendChunk,
  sendHalfChunk,
  sendRemainingChunks,
  startUpload,
  uploadVideo,
} from '../../support/uploads.ts';

const LAST_CHUNK_OFFSET = 2 * MIN_CHUNK_BYTES;
const content = randomBytes(LAST_CHUNK_OFFSET + 1000);

async function expectIntactUpload() {
  expect(await computeUploadedChecksum()).toBe(computeChecksum(content));
  expect(await createBoss(dependencies.db).getQueueSize(processUploadJob.name)).toBe(1);
}

it('reports the offset to resume from', async () => {
  const upload = await startUpload(content);

  await sendChunk(upload, 0);

  expect(await getUploadOffset(upload)).toBe(MIN_CHUNK_BYTES);
});

it('moves the episode to processing with the last chunk', async () => {
  const upload = await uploadVideo(content);

  expect(await fetchEpisode(upload)).toMatchObject({ status: 'processing' });
});

it('answers 409 to a wrong offset', async () => {
  const upload = await startUpload(content);

  const response = await sendChunk(upload, MIN_CHUNK_BYTES);

  expect(response).toMatchObject({ status: 409, body: { code: 'upload_offset_mismatch' } });
});

it('refuses a chunk under 256 KB that is not the last', async () => {
  const upload = await startUpload(content);

  const response = await sendChunk(upload, 0, MIN_CHUNK_BYTES - 1);

  expect(response.status).toBe(400);
});

it('refuses a chunk over 8 MB', async () => {
  const upload = await startUpload(Buffer.alloc(MAX_CHUNK_BYTES + 1));

  const response = await sendChunk(upload, 0, MAX_CHUNK_BYTES + 1);

  expect(response.status).toBe(413);
});

it('refuses bytes past the declared size', async () => {
  const upload = await startUpload(Buffer.alloc(1000));

  const response = await sendChunk({ ...upload, content }, 0, 1001);

  expect(response.status).toBe(413);
});

it('keeps the upload intact after a mid-chunk disconnect', async () => {
  const upload = await startUpload(content);
  await sendChunk(upload, 0).expect(204);
  const interruptedChunk = await sendHalfChunk(upload, MIN_CHUNK_BYTES);

  interruptedChunk.disconnect();
  await sendRemainingChunks(upload);

  await expectIntactUpload();
});

it('keeps the upload intact after a repeated last chunk', async () => {
  const upload = await uploadVideo(content);

  await sendChunk(upload, LAST_CHUNK_OFFSET).expect(409);

  await expectIntactUpload();
});

it('keeps the upload intact after an empty chunk at the final offset', async () => {
  const upload = await uploadVideo(content);

  await sendChunk(upload, content.length).expect(409);

  await expectIntactUpload();
});

it('keeps the upload intact across a server restart', async () => {
  const upload = await startUpload(content);
  await sendChunk(upload, 0).expect(204);

  await stopApi(httpServer);
  const restartedDependencies = createDependencies(dependencies.config, dependencies.logger);
  const server = await startApi(restartedDependencies);
  onTestFinished(() => stopApi(server).then(() => closeDependencies(restartedDependencies)));
  const client = supertest.agent(server).auth(upload.creator.token, { type: 'bearer' });
  await sendRemainingChunks({ ...upload, client });

  await expectIntactUpload();
});

it('stores one of several concurrent requests for the same offset', async () => {
  const upload = await startUpload(content);

  const responses = await Promise.all([1, 2, 3].map(() => sendChunk(upload, 0)));

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409, 409]);
  expect(await listStoredFiles()).toHaveLength(1);
});

it("refuses a removed member's next chunk", async () => {
  const [owner, member] = [await createCreator(), await createCreator()];
  const production = await createProduction(owner);
  await addMember(production, member);
  const episode = await createEpisode(await createSeries(production), { status: 'uploading' });
  const upload = await startUpload(content, { creator: member, episode });
  await sendChunk(upload, 0).expect(204);
  await owner.client.delete(`/productions/${production.id}/members/${member.id}`).expect(204);

  const response = await sendChunk(upload, MIN_CHUNK_BYTES);

  expect(response.status).toBe(404);
});
