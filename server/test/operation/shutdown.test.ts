import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { startApiProcess, startWorkerProcess } from '../support/processes.ts';
import { fetchEpisode, sendHalfChunk, startUpload, uploadVideo } from '../support/uploads.ts';
import { generateVideo } from '../support/videos.ts';

async function stopApiDuringRequest() {
  const api = await startApiProcess();
  const chunk = await sendHalfChunk(await startUpload(Buffer.alloc(1000)), 0, api.url);
  const exitCode = api.stop('SIGTERM');
  await api.waitForLogLine('API stopping');
  return { api, chunk, exitCode };
}

/** A PATH whose `ffmpeg` sends SIGTERM to the worker that runs it, and then runs the real one. */
async function createSignalingPath() {
  const directory = await mkdtemp(path.join(tmpdir(), 'hitokoma-path-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const script = `#!/bin/sh\nkill -TERM $PPID\nPATH='${process.env.PATH}'\nexec ffmpeg "$@"`;
  await writeFile(path.join(directory, 'ffmpeg'), script, { mode: 0o755 });
  return `${directory}:${process.env.PATH}`;
}

it('finishes a running request before the API exits', async () => {
  const { chunk, exitCode } = await stopApiDuringRequest();

  const status = await chunk.sendRemainder();

  expect(status).toBe(204);
  expect(await exitCode).toBe(0);
});

it('refuses new connections while the API stops', async () => {
  const { api } = await stopApiDuringRequest();

  const sendRequest = () => fetch(`${api.url}/health`).catch((error) => error.cause.code);

  await expect.poll(sendRequest).toBe('ECONNREFUSED');
});

it('finishes a running conversion before the worker exits', async () => {
  const upload = await uploadVideo(await generateVideo());
  const worker = await startWorkerProcess({ PATH: await createSignalingPath() });
  await worker.waitForLogLine('Worker stopping');

  await worker.stop('SIGTERM');

  expect(await fetchEpisode(upload)).toMatchObject({ status: 'ready' });
});
