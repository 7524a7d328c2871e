import { z } from 'zod';
import { defineJob, type Job } from '../../adapters/job.ts';
import { publishDueEpisodes } from './publish-episode.ts';

/**
 * Scheduling an episode enqueues a run for that time. The run each minute covers one that used up
 * its retries or expired in the queue.
 */
export const publishDueEpisodesJob = defineJob(
  { name: 'publish-due-episodes', payloadSchema: z.object({}), schedule: '* * * * *' },
  publishDueEpisodes,
);

export const jobs: Job[] = [publishDueEpisodesJob];
