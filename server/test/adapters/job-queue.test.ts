import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createBoss } from '../../src/adapters/job-queue.ts';
import { deleteMediaJob } from '../../src/modules/media/jobs.ts';
import { dependencies } from '../support/test-server.ts';

const payload = { groupIds: [randomUUID()] };
const fetchJobs = () => createBoss(dependencies.db).fetch(deleteMediaJob.name);

it('enqueues a job when its transaction commits', async () => {
  const { db, jobQueue } = dependencies;

  await db.transaction((transaction) => jobQueue.enqueueJob(transaction, deleteMediaJob, payload));

  expect(await fetchJobs()).toMatchObject([{ data: payload }]);
});

it('discards a job when its transaction rolls back', async () => {
  const { db, jobQueue } = dependencies;

  const result = db.transaction(async (transaction) => {
    await jobQueue.enqueueJob(transaction, deleteMediaJob, payload);
    transaction.rollback();
  });

  await expect(result).rejects.toThrow('Rollback');
  expect(await fetchJobs()).toEqual([]);
});
