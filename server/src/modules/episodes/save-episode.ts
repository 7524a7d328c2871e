import { eq, max } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { episodes } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { LIMITS } from '../../limits.ts';
import { lockEditableSeries } from '../series/series-access.ts';
import { applyEpisodeChanges } from './apply-episode-changes.ts';
import { lockEditableEpisode } from './episode-access.ts';
import { getFeedItem } from './load-episodes.ts';
import type { EpisodeInput, FeedItem } from './schemas.ts';

export async function getNextEpisodeNumber(db: Queryable, seriesId: string): Promise<number> {
  const { maxNumber } = await db
    .select({ maxNumber: max(episodes.number) })
    .from(episodes)
    .where(eq(episodes.seriesId, seriesId))
    .then(getOnlyRow);
  return Math.min((maxNumber ?? 0) + 1, LIMITS.episodeNumber.max);
}

export async function createEpisode(
  dependencies: Dependencies,
  userId: string,
  seriesId: string,
  input: EpisodeInput,
): Promise<FeedItem> {
  const episode = await dependencies.db.transaction(async (transaction) => {
    await lockEditableSeries(transaction, userId, seriesId);
    const number = input.number ?? (await getNextEpisodeNumber(transaction, seriesId));
    const { title = `Episode ${number}`, visibility } = input;
    return transaction
      .insert(episodes)
      .values({ seriesId, number, title, visibility })
      .returning()
      .then(getOnlyRow);
  });
  return getFeedItem(dependencies, userId, episode.id);
}

export async function updateEpisode(
  dependencies: Dependencies,
  userId: string,
  episodeId: string,
  changes: EpisodeInput | { scheduledAt: null },
): Promise<FeedItem> {
  await dependencies.db.transaction(async (transaction) => {
    const episode = await lockEditableEpisode(transaction, userId, episodeId);
    await applyEpisodeChanges(dependencies, transaction, episode, changes);
  });
  return getFeedItem(dependencies, userId, episodeId);
}
