import { expect, it } from 'vitest';
import { createBoss } from '../../src/adapters/job-queue.ts';
import { terminateConnections } from '../support/database-faults.ts';
import {
  PROCESS_APPLICATION_NAME,
  startApiProcess,
  startWorkerProcess,
} from '../support/processes.ts';
import { dependencies } from '../support/test-server.ts';
import {
  findLostWrites,
  findMissingNotifications,
  findWrongCounts,
  runWriteLoad,
} from './write-load.ts';

/** Does now what the workers' maintenance does to a job that has been active for two minutes. */
async function expireActiveJobs() {
  const { db } = dependencies;
  await db.execute(`update pgboss.job set started_on = now() - expire_in where state = 'active'`);
  await createBoss(db).expire();
}

it.each([
  { fault: 'an API process is killed', injectFault: ({ api }) => api.stop('SIGKILL') },
  { fault: 'a worker is killed', injectFault: ({ worker }) => worker.stop('SIGKILL') },
  {
    fault: 'database connections are dropped',
    injectFault: () => terminateConnections(PROCESS_APPLICATION_NAME),
  },
])('applies every acknowledged write in full when $fault', async ({ injectFault }) => {
  const [api, otherApi, worker] = await Promise.all([
    startApiProcess(),
    startApiProcess(),
    startWorkerProcess(),
    startWorkerProcess(),
  ]);

  const acknowledgedKeys = await runWriteLoad([api, otherApi], () => injectFault({ api, worker }));
  await expireActiveJobs();

  expect(await findLostWrites(acknowledgedKeys)).toEqual([]);
  expect(await findWrongCounts()).toEqual([]);
  await expect.poll(findMissingNotifications).toEqual([]);
});
