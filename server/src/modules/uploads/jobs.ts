import { and, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, type Job } from '../../adapters/job.ts';
import type { Queryable } from '../../db/client.ts';
import { episodes, uploads } from '../../db/schema/index.ts';
import { DAY_MS, getPastDate } from '../../time.ts';
import { lockSeriesOfEpisode } from '../episodes/episode-access.ts';
import { discardUpload } from './discard-upload.ts';
import { encodeDataSaverJob } from './encode-data-saver.ts';
import { HEARTBEAT_INTERVAL_MS, processUploadJob } from './process-upload.ts';

const UPLOAD_IDLE_TIMEOUT_MS = DAY_MS;
const HEARTBEAT_TIMEOUT_MS = 4 * HEARTBEAT_INTERVAL_MS;

function selectExpiredEpisodes(db: Queryable, episodeId?: string) {
  const lastActivityAt = sql`coalesce(${uploads.updatedAt}, ${episodes.createdAt})`;
  return db
    .select({ id: episodes.id })
    .from(episodes)
    .leftJoin(uploads, eq(uploads.episodeId, episodes.id))
    .where(
      and(
        eq(episodes.status, 'uploading'),
        lt(lastActivityAt, getPastDate(UPLOAD_IDLE_TIMEOUT_MS)),
        episodeId ? eq(episodes.id, episodeId) : undefined,
      ),
    );
}

export const expireUploadsJob = defineJob(
  { name: 'expire-uploads', payloadSchema: z.object({}), schedule: '*/5 * * * *' },
  async (dependencies) => {
    for (const { id } of await selectExpiredEpisodes(dependencies.db)) {
      await dependencies.db.transaction(async (transaction) => {
        await lockSeriesOfEpisode(transaction, id);
        // The creator can have resumed the upload since the first query.
        const [episode] = await selectExpiredEpisodes(transaction, id);
        if (episode) await discardUpload(dependencies, transaction, id, { code: 'upload_expired' });
      });
    }
  },
);

/** The queue alone would notice a killed worker only when the job expires, after an hour. */
export const retryStalledProcessingJob = defineJob(
  { name: 'retry-stalled-processing', payloadSchema: z.object({}), schedule: '* * * * *' },
  ({ db, jobQueue }) =>
    db.transaction(async (transaction) => {
      const stalledUploads = await transaction
        .update(uploads)
        .set({ heartbeatAt: null })
        .where(lt(uploads.heartbeatAt, getPastDate(HEARTBEAT_TIMEOUT_MS)))
        .returning({ uploadId: uploads.id });
      for (const payload of stalledUploads) {
        await jobQueue.enqueueJob(transaction, processUploadJob, payload);
      }
    }),
);

export const jobs: Job[] = [
  processUploadJob,
  encodeDataSaverJob,
  expireUploadsJob,
  retryStalledProcessingJob,
];
