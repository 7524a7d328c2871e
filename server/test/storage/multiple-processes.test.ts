import { afterEach, expect, it } from 'vitest';
import { episodes } from '../../src/db/schema/index.ts';
import { MIN_CHUNK_BYTES } from '../../src/modules/uploads/append-chunk.ts';
import { startApiProcess, startWorkerProcess } from '../support/processes.ts';
import { createClient, dependencies, getRequestPath } from '../support/test-server.ts';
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

afterEach(async () => {
  const [episode] = await dependencies.db.select().from(episodes);
  await dependencies.storage.deleteGroup(episode.id);
});

async function uploadAcrossProcesses() {
  const [firstApi, secondApi] = await Promise.all([startApiProcess(), startApiProcess()]);
  const upload = await startUpload(content);
  const { token } = upload.creator;
  await sendChunk({ ...upload, client: createClient(token, firstApi.url) }, 0).expect(204);
  const stalledChunk = await sendHalfChunk(upload, MIN_CHUNK_BYTES, firstApi.url);
  await sendRemainingChunks({ ...upload, client: createClient(token, secondApi.url) });
  return { upload, stalledChunk, firstApi };
}

it('has the right checksum when an upload stalls on one process and resumes on another', async () => {
  const { stalledChunk } = await uploadAcrossProcesses();

  const stalledChunkStatus = await stalledChunk.sendRemainder();

  expect(stalledChunkStatus).toBe(409);
  expect(await computeUploadedChecksum()).toBe(computeChecksum(content));
});

it('serves the uploaded video with two API processes and two workers', async () => {
  await Promise.all([startWorkerProcess(), startWorkerProcess()]);
  const { upload, firstApi } = await uploadAcrossProcesses();
  await expect.poll(() => fetchEpisode(upload)).toHaveProperty('status', 'ready');
  const { videoUrl } = await fetchEpisode(upload);

  const response = await fetch(firstApi.url + getRequestPath(videoUrl));

  const output = Buffer.from(await response.arrayBuffer());
  expect(await computeVideoStreamChecksum(output)).toBe(await computeVideoStreamChecksum(content));
});
