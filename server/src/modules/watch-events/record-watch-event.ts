import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.ts';
import { executePrepared } from '../../db/queries.ts';
import { episodes, series, watchEvents, watchHistory } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { createTagWeightUpdate, TAG_WEIGHT_DELTAS } from '../recommendations/tag-weights.ts';
import { classifyVisit } from './classify-watch.ts';
import type { WatchEvent } from './schemas.ts';

/** The locks prevent only the deletion of the user and the episode. */
async function lockPublicEpisode(transaction: Transaction, userId: string, episodeId: string) {
  const [episode] = await transaction
    .select({
      seriesId: episodes.seriesId,
      durationSec: sql<number>`${episodes.durationSec}`,
      tags: series.tags,
      wasCompleted: sql<boolean>`exists (
        select from watch_events
        where user_id = ${userId} and episode_id = ${episodeId} and completed)`,
      resumePositionSec: sql<number>`coalesce((
        select position_sec from watch_history
        where user_id = ${userId} and episode_id = ${episodeId} and not is_completed), 0)`,
    })
    .from(episodes)
    .innerJoin(series, eq(series.id, episodes.seriesId))
    .where(
      and(
        sql`exists (select from users where id = ${userId} for key share)`,
        eq(episodes.id, episodeId),
        episodes.isPublic,
      ),
    )
    .for('key share', { of: episodes });
  if (!episode) throw createNotFoundError('Episode', episodeId);
  return episode;
}

/** Events that were queued offline arrive late, so the newest one decides the position. */
async function updateHistory(transaction: Transaction, entry: typeof watchHistory.$inferInsert) {
  await transaction
    .insert(watchHistory)
    .values(entry)
    .onConflictDoUpdate({
      target: [watchHistory.userId, watchHistory.episodeId],
      set: {
        positionSec: sql`case when excluded.watched_at >= ${watchHistory.watchedAt}
          then excluded.position_sec else ${watchHistory.positionSec} end`,
        isCompleted: sql`excluded.is_completed or ${watchHistory.isCompleted}`,
        watchedAt: sql`greatest(excluded.watched_at, ${watchHistory.watchedAt})`,
      },
    });
}

/** Stores the event and applies it to the history and the tag weights, once per `event.id`. */
export function recordWatchEvent(db: Database, userId: string, event: WatchEvent): Promise<void> {
  const { id = randomUUID(), episodeId, watchedSec, positionSec = watchedSec } = event;
  const now = new Date();
  const at = event.at && event.at < now ? event.at : now;

  return db.transaction(async (transaction) => {
    const episode = await lockPublicEpisode(transaction, userId, episodeId);
    const outcome = classifyVisit({ ...episode, watchedSec, positionSec });
    if (outcome === 'skipped' && episode.wasCompleted) return;

    const { rowCount } = await transaction
      .insert(watchEvents)
      .values({
        id,
        userId,
        episodeId,
        watchedSec: Math.min(Math.round(watchedSec), episode.durationSec),
        viewed: outcome !== 'skipped',
        completed: outcome === 'completed',
        at,
      })
      .onConflictDoNothing();
    if (rowCount === 0) return;

    if (outcome !== 'skipped') {
      await updateHistory(transaction, {
        userId,
        episodeId,
        seriesId: episode.seriesId,
        positionSec: Math.min(Math.floor(positionSec), episode.durationSec),
        isCompleted: outcome === 'completed',
        watchedAt: at,
      });
    }
    await executePrepared(
      transaction,
      createTagWeightUpdate(userId, sql.param(episode.tags), TAG_WEIGHT_DELTAS[outcome]),
    );
  });
}
