import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { episodes } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { notifyFollowersJob } from '../notifications/jobs.ts';
import { refreshSeriesTotals } from '../series/refresh-series-totals.ts';

export type EpisodeRow = typeof episodes.$inferSelect;

type EpisodeChanges = Partial<
  Pick<EpisodeRow, 'number' | 'title' | 'visibility' | 'status' | 'scheduledAt'>
>;

/**
 * The change that first makes an episode both published and public is its release: it sets
 * `publishedAt` and notifies followers. The caller holds the series lock.
 */
export async function applyEpisodeChanges(
  { jobQueue }: Dependencies,
  transaction: Transaction,
  episode: EpisodeRow,
  changes: EpisodeChanges,
): Promise<void> {
  const { status, visibility, publishedAt } = { ...episode, ...changes };
  const isFirstRelease = status === 'published' && visibility === 'public' && !publishedAt;

  await transaction
    .update(episodes)
    .set({ ...changes, publishedAt: isFirstRelease ? new Date() : publishedAt })
    .where(eq(episodes.id, episode.id));
  await refreshSeriesTotals(transaction, episode.seriesId);
  if (isFirstRelease)
    await jobQueue.enqueueJob(transaction, notifyFollowersJob, { episodeId: episode.id });
}
