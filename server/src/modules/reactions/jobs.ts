import type { Job } from '../../adapters/job.ts';

export const jobs: Job[] = [];
