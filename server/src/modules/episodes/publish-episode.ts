import { and, eq, lte, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { episodes } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { applyEpisodeChanges, type EpisodeRow } from './apply-episode-changes.ts';
import { lockEditableEpisode, lockSeriesOfEpisode } from './episode-access.ts';
import { getFeedItem } from './load-episodes.ts';
import type { FeedItem } from './schemas.ts';

export function assertEpisodeIsReady({ id, status }: EpisodeRow): void {
  if (status === 'ready') return;
  throw new HttpError(
    'episode_status_conflict',
    `The status of episode ${id} must be ready, got ${status}`,
  );
}

/** Publishing twice changes nothing, so a retried request succeeds. */
async function publishLockedEpisode(
  dependencies: Dependencies,
  transaction: Transaction,
  episode: EpisodeRow,
): Promise<void> {
  if (episode.status === 'published') return;
  assertEpisodeIsReady(episode);
  await applyEpisodeChanges(dependencies, transaction, episode, {
    status: 'published',
    scheduledAt: null,
  });
}

export async function publishEpisode(
  dependencies: Dependencies,
  userId: string,
  episodeId: string,
): Promise<FeedItem> {
  await dependencies.db.transaction(async (transaction) => {
    const episode = await lockEditableEpisode(transaction, userId, episodeId);
    await publishLockedEpisode(dependencies, transaction, episode);
  });
  return getFeedItem(dependencies, userId, episodeId);
}

export async function publishDueEpisodes(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  // The job queue starts a delayed job by the database's clock, so this uses the same one.
  const isDue = and(eq(episodes.status, 'ready'), lte(episodes.scheduledAt, sql`now()`));
  const dueEpisodes = await db
    .select({ id: episodes.id })
    .from(episodes)
    .where(isDue)
    .orderBy(episodes.scheduledAt, episodes.number);

  for (const { id } of dueEpisodes) {
    await db.transaction(async (transaction) => {
      await lockSeriesOfEpisode(transaction, id);
      // An editor or another worker may have changed the episode before the lock was acquired.
      const [episode] = await transaction
        .select()
        .from(episodes)
        .where(and(eq(episodes.id, id), isDue));
      if (episode) await publishLockedEpisode(dependencies, transaction, episode);
    });
  }
}
