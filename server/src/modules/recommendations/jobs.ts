import { z } from 'zod';
import { defineJob, type Job } from '../../adapters/job.ts';
import { trainReranker } from './train-reranker.ts';

const TRAINING_TIMEOUT_SEC = 30 * 60;

export const trainRerankerJob = defineJob(
  {
    name: 'train-reranker',
    payloadSchema: z.object({}),
    schedule: '20 * * * *',
    queueOptions: { expireInSeconds: TRAINING_TIMEOUT_SEC, retryLimit: 1 },
  },
  async ({ db, logger }) => {
    logger.info({ coefficients: await trainReranker(db) }, 'Reranker training finished');
  },
);

export const jobs: Job[] = [trainRerankerJob];
