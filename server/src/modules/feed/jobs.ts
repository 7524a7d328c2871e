import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, type Job } from '../../adapters/job.ts';
import { feedRankings } from '../../db/schema/index.ts';
import { getPastDate } from '../../time.ts';
import { RANKING_LIFETIME_MS } from './stored-rankings.ts';

export const deleteExpiredRankingsJob = defineJob(
  { name: 'delete-expired-rankings', payloadSchema: z.object({}), schedule: '10 * * * *' },
  async ({ db }) => {
    await db
      .delete(feedRankings)
      .where(lt(feedRankings.updatedAt, getPastDate(RANKING_LIFETIME_MS)));
  },
);

export const jobs: Job[] = [deleteExpiredRankingsJob];
