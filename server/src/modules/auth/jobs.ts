import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, type Job } from '../../adapters/job.ts';
import { rateLimits, sessions, signInCodes } from '../../db/schema/index.ts';
import { getPastDate } from '../../time.ts';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions.ts';

export const deleteExpiredCredentialsJob = defineJob(
  { name: 'delete-expired-credentials', payloadSchema: z.object({}), schedule: '0 * * * *' },
  async ({ db }) => {
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
    await db.delete(sessions).where(lt(sessions.lastUsedAt, getPastDate(SESSION_IDLE_TIMEOUT_MS)));
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
);

export const jobs: Job[] = [deleteExpiredCredentialsJob];
