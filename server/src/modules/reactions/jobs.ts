import { and, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, type Job } from '../../adapters/job.ts';
import { likes } from '../../db/schema/index.ts';
import { DAY_MS, getPastDate } from '../../time.ts';
import { selectLockRow } from './reaction-targets.ts';

const RECENT_LIKE_MAX_AGE_MS = 7 * DAY_MS;

export const expireRecentLikesJob = defineJob(
  { name: 'expire-recent-likes', payloadSchema: z.object({}), schedule: '*/5 * * * *' },
  async ({ db }) => {
    const isExpired = and(
      eq(likes.isRecent, true),
      lt(likes.createdAt, getPastDate(RECENT_LIKE_MAX_AGE_MS)),
    );
    const targets = await db
      .selectDistinct({ targetType: likes.targetType, targetId: likes.targetId })
      .from(likes)
      .where(isExpired);

    // One transaction per target keeps each lock short.
    for (const target of targets) {
      await db.transaction(async (transaction) => {
        await transaction.execute(sql`${selectLockRow(target)} for no key update`);
        await transaction.execute(sql`
          with expired as (
            update likes set is_recent = false
            where target_id = ${target.targetId} and ${isExpired} returning user_id)
          update episodes set recent_like_count = recent_like_count - (select count(*) from expired)
          where id = ${target.targetId}`);
      });
    }
  },
);

export const jobs: Job[] = [expireRecentLikesJob];
