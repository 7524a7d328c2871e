import { eq } from 'drizzle-orm';
import { episodes } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { lockEditableEpisode } from './episode-access.ts';
import { publishDueEpisodesJob } from './jobs.ts';
import { getFeedItem } from './load-episodes.ts';
import { assertEpisodeIsReady } from './publish-episode.ts';
import type { FeedItem } from './schemas.ts';

export async function scheduleEpisode(
  dependencies: Dependencies,
  userId: string,
  episodeId: string,
  scheduledAt: Date,
): Promise<FeedItem> {
  const { db, jobQueue } = dependencies;
  if (scheduledAt <= new Date()) {
    throw new HttpError(
      'schedule_in_past',
      `scheduledAt must be in the future, got ${scheduledAt.toISOString()}`,
    );
  }
  await db.transaction(async (transaction) => {
    assertEpisodeIsReady(await lockEditableEpisode(transaction, userId, episodeId));
    await transaction.update(episodes).set({ scheduledAt }).where(eq(episodes.id, episodeId));
    await jobQueue.enqueueJob(transaction, publishDueEpisodesJob, {}, { startAfter: scheduledAt });
  });
  return getFeedItem(dependencies, userId, episodeId);
}
