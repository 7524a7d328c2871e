import { eq, exists, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client.ts';
import type { ViewerId } from '../../db/queries.ts';
import { episodes, reports, series, users } from '../../db/schema/index.ts';
import { createNotFoundError, HttpError } from '../../http/errors.ts';
import { isSeriesEditor, isSeriesOwner, lockSeries } from '../series/series-access.ts';

/**
 * Everyone may see a public episode, editors any of their own, and moderators a reported one.
 * For queries that join `episodes` and `series`.
 */
export function canViewEpisode(viewerId: ViewerId): SQL<boolean> {
  const isModerator = exists(
    sql`(select from ${users} where ${users.id} = ${viewerId} and ${users.isModerator})`,
  );
  const isReported = exists(
    sql`(select from ${reports} where ${reports.episodeId} = ${episodes.id})`,
  );
  return sql`(${episodes.isPublic} or ${isSeriesEditor(viewerId)} or (${isModerator} and ${isReported}))`;
}

export type EditableEpisode = typeof episodes.$inferSelect & { isOwner: boolean };

/** Throws 404 for an episode that is not public, and 403 for a public one, unless the user is an editor. */
export async function getEditableEpisode(
  db: Queryable,
  userId: string,
  episodeId: string,
): Promise<EditableEpisode> {
  const [row] = await db
    .select({ episode: episodes, isEditor: isSeriesEditor(userId), isOwner: isSeriesOwner(userId) })
    .from(episodes)
    .innerJoin(series, eq(series.id, episodes.seriesId))
    .where(eq(episodes.id, episodeId));
  if (row?.isEditor) return { ...row.episode, isOwner: row.isOwner };
  if (row?.episode.isPublic)
    throw new HttpError('forbidden', `Episode ${episodeId} requires edit access`);
  throw createNotFoundError('Episode', episodeId);
}

/** The series lock also guards the status, visibility and moderation state of its episodes. */
export function lockSeriesOfEpisode(transaction: Transaction, episodeId: string): Promise<void> {
  return lockSeries(
    transaction,
    sql`(select ${episodes.seriesId} from ${episodes} where ${episodes.id} = ${episodeId})`,
  );
}

export async function lockEditableEpisode(
  transaction: Transaction,
  userId: string,
  episodeId: string,
): Promise<EditableEpisode> {
  await lockSeriesOfEpisode(transaction, episodeId);
  return getEditableEpisode(transaction, userId, episodeId);
}
