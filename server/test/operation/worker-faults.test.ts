import { expect, it } from 'vitest';
import { episodes, uploads } from '../../src/db/schema/index.ts';
import { retryStalledProcessingJob } from '../../src/modules/uploads/jobs.ts';
import { getPastDate, MINUTE_MS } from '../../src/time.ts';
import { runDuringOutage } from '../support/database-faults.ts';
import { PROCESS_APPLICATION_NAME, startWorkerProcess } from '../support/processes.ts';
import { blockWrites, waitForBlockedConnections } from '../support/race-writes.ts';
import { dependencies } from '../support/test-server.ts';
import { fetchEpisode, uploadVideo } from '../support/uploads.ts';
import { generateVideo } from '../support/videos.ts';

const content = await generateVideo();

/** Starts a worker, and runs `injectFault` just before it would make the episode ready. */
function interruptProcessing(injectFault) {
  return blockWrites([episodes], async () => {
    const worker = await startWorkerProcess();
    await waitForBlockedConnections(1);
    await injectFault(worker);
  });
}

/** Has the effects of one minute passing: the heartbeat gets old, and the scheduled check is due. */
async function simulateOneMinute() {
  const { db, jobQueue } = dependencies;
  await db.update(uploads).set({ heartbeatAt: getPastDate(MINUTE_MS) });
  await jobQueue.enqueueJob(db, retryStalledProcessingJob, {});
}

it('finishes the upload of a killed worker on another worker', async () => {
  const upload = await uploadVideo(content);
  await interruptProcessing((worker) => worker.stop('SIGKILL'));

  await startWorkerProcess();
  await simulateOneMinute();

  await expect.poll(() => fetchEpisode(upload)).toHaveProperty('status', 'ready');
});

it('finishes an upload on the same worker after a database outage', async () => {
  const upload = await uploadVideo(content);
  await interruptProcessing((worker) =>
    runDuringOutage(() => worker.waitForLogLine('Unhandled rejection'), PROCESS_APPLICATION_NAME),
  );

  await simulateOneMinute();

  await expect.poll(() => fetchEpisode(upload)).toHaveProperty('status', 'ready');
});
