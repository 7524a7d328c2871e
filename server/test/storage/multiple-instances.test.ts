import { buffer } from 'node:stream/consumers';
import supertest from 'supertest';
import { afterEach, expect, it } from 'vitest';
import { episodes } from '../../src/db/schema/index.ts';
import { closeDependencies, createDependencies } from '../../src/dependencies.ts';
import { startApi, stopApi } from '../../src/lifecycle.ts';
import { MIN_CHUNK_BYTES } from '../../src/modules/uploads/append-chunk.ts';
import { processUploadJob } from '../../src/modules/uploads/process-upload.ts';
import { dependencies } from '../support/test-server.ts';
import {
  computeChecksum,
  computeUploadedChecksum,
  fetchEpisode,
  sendChunk,
  sendHalfChunk,
  sendRemainingChunks,
  startUpload,
} from '../support/uploads.ts';
import { computeVideoStreamChecksum, generateMultiChunkVideo } from '../support/videos.ts';
import './configured-storage.ts';

const content = await generateMultiChunkVideo();
const instances = [];

/** An API and a job queue that share only the database and the store with other instances. */
async function startInstance({ token }) {
  const instanceDependencies = createDependencies(dependencies.config, dependencies.logger);
  const server = await startApi(instanceDependencies);
  instances.push({ ...instanceDependencies, server });
  return supertest.agent(server).auth(token, { type: 'bearer' });
}

afterEach(async () => {
  for (const instance of instances.splice(0)) {
    instance.server.closeAllConnections();
    await stopApi(instance.server);
    await closeDependencies(instance);
  }
  const [episode] = await dependencies.db.select().from(episodes);
  await dependencies.storage.deleteGroup(episode.id);
});

async function uploadAcrossInstances() {
  const upload = await startUpload(content);
  const firstUpload = { ...upload, client: await startInstance(upload.creator) };
  const secondUpload = { ...upload, client: await startInstance(upload.creator) };
  await sendChunk(firstUpload, 0).expect(204);
  const stalledChunk = await sendHalfChunk(upload, MIN_CHUNK_BYTES, instances[0].server);
  await sendRemainingChunks(secondUpload);
  return { upload, stalledChunk };
}

it('has the right checksum when an upload stalls on one instance and resumes on another', async () => {
  const { stalledChunk } = await uploadAcrossInstances();

  const stalledChunkStatus = await stalledChunk.sendRemainder();

  expect(stalledChunkStatus).toBe(409);
  expect(await computeUploadedChecksum()).toBe(computeChecksum(content));
});

it('processes an upload from two instances with two workers running', async () => {
  const { upload } = await uploadAcrossInstances();

  await Promise.all(
    instances.map((instance) => instance.jobQueue.startWorkers(instance, [processUploadJob])),
  );

  await expect
    .poll(() => fetchEpisode(upload), { timeout: 30_000 })
    .toHaveProperty('status', 'ready');
  const [{ videoKey }] = await dependencies.db.select().from(episodes);
  const output = await buffer(await dependencies.storage.readObject(videoKey));
  expect(await computeVideoStreamChecksum(output)).toBe(await computeVideoStreamChecksum(content));
});
