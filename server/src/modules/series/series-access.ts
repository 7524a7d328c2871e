import { eq, exists, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client.ts';
import type { ViewerId } from '../../db/queries.ts';
import { blocks, productionMembers, productions, series } from '../../db/schema/index.ts';
import { createNotFoundError, HttpError } from '../../http/errors.ts';
import { hasReaction } from '../reactions/has-reaction.ts';

// The conditions in this file are for queries that select from or join `series`.

export const isSeriesPublic = sql<boolean>`${series.episodeCount} > 0`;

/** The owning creator, or an active member of the owning production. */
export function isSeriesEditor(viewerId: ViewerId): SQL<boolean> {
  const isActiveMember = exists(sql`(
    select from ${productionMembers}
    where ${productionMembers.productionId} = ${series.ownerProductionId}
      and ${productionMembers.userId} = ${viewerId} and ${productionMembers.status} = 'active')`);
  return sql`((${series.ownerCreatorId} = ${viewerId}) is true or ${isActiveMember})`;
}

/** The owning creator, or the owner of the owning production. */
export function isSeriesOwner(viewerId: ViewerId): SQL<boolean> {
  const isProductionOwner = exists(sql`(
    select from ${productions}
    where ${productions.id} = ${series.ownerProductionId} and ${productions.ownerId} = ${viewerId})`);
  return sql`((${series.ownerCreatorId} = ${viewerId}) is true or ${isProductionOwner})`;
}

export function canViewSeries(viewerId: ViewerId): SQL<boolean> {
  return sql`(${isSeriesPublic} or ${isSeriesEditor(viewerId)})`;
}

/** Whether feeds, search and notifications offer the series to the viewer. */
export function isSeriesListed(viewerId: ViewerId): SQL<boolean> {
  return sql`(${isSeriesPublic} and not ${hasReaction(blocks, viewerId, series.ownerId)})`;
}

export type EditableSeries = typeof series.$inferSelect & { isOwner: boolean };

/** Throws 404 for a series that the user may not see, and 403 for one that they may only see. */
export async function getEditableSeries(
  db: Queryable,
  userId: string,
  seriesId: string,
): Promise<EditableSeries> {
  const [row] = await db
    .select({
      series,
      isPublic: isSeriesPublic,
      isEditor: isSeriesEditor(userId),
      isOwner: isSeriesOwner(userId),
    })
    .from(series)
    .where(eq(series.id, seriesId));
  if (row?.isEditor) return { ...row.series, isOwner: row.isOwner };
  if (row?.isPublic) throw new HttpError('forbidden', `Series ${seriesId} requires edit access`);
  throw createNotFoundError('Series', seriesId);
}

/** A transaction locks a series before any of its episodes, which prevents deadlocks. */
export async function lockSeries(transaction: Transaction, seriesId: string | SQL): Promise<void> {
  await transaction
    .select({ id: series.id })
    .from(series)
    .where(eq(series.id, seriesId))
    .for('no key update');
}

export async function lockEditableSeries(
  transaction: Transaction,
  userId: string,
  seriesId: string,
): Promise<EditableSeries> {
  await lockSeries(transaction, seriesId);
  return getEditableSeries(transaction, userId, seriesId);
}
