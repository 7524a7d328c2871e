import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, type Job } from '../../adapters/job.ts';
import { parseMediaKey } from '../../adapters/media-storage.ts';
import { unclaimedImages } from '../../db/schema/index.ts';
import { DAY_MS, getPastDate } from '../../time.ts';

const UNCLAIMED_IMAGE_LIFETIME_MS = DAY_MS;

/** `groupIds` are episode ids or image group ids. */
export const deleteMediaJob = defineJob(
  {
    name: 'delete-media',
    payloadSchema: z.object({ groupIds: z.array(z.uuid()), fileNamePrefix: z.string().optional() }),
    // With exponential backoff, the retries outlast a storage outage of 18 hours.
    queueOptions: { retryLimit: 15 },
  },
  async ({ storage }, { groupIds, fileNamePrefix }) => {
    for (const groupId of groupIds) await storage.deleteGroup(groupId, fileNamePrefix);
  },
);

export const expireUnclaimedImagesJob = defineJob(
  { name: 'expire-unclaimed-images', payloadSchema: z.object({}), schedule: '30 * * * *' },
  ({ db, jobQueue }) =>
    db.transaction(async (transaction) => {
      const expiredImages = await transaction
        .delete(unclaimedImages)
        .where(lt(unclaimedImages.createdAt, getPastDate(UNCLAIMED_IMAGE_LIFETIME_MS)))
        .returning({ key: unclaimedImages.key });
      const groupIds = expiredImages.map(({ key }) => parseMediaKey(key).groupId);
      if (groupIds.length > 0) await jobQueue.enqueueJob(transaction, deleteMediaJob, { groupIds });
    }),
);

export const jobs: Job[] = [deleteMediaJob, expireUnclaimedImagesJob];
