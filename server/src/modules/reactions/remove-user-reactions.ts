import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { createCountUpdates, REACTIONS } from './reaction-counts.ts';
import { TARGETS } from './reaction-targets.ts';

/** Locks in a fixed order, so that two users with common targets do not deadlock. */
async function lockReactionTargets(transaction: Transaction, userId: string): Promise<void> {
  const lockIds = sql`
    select coalesce(episodes.series_id, target_id)
    from likes left join episodes on episodes.id = target_id where user_id = ${userId}
    union select target_id from favorites where user_id = ${userId}
    union select target_id from follows where user_id = ${userId}`;
  for (const { table, id } of [TARGETS.series, TARGETS.production, TARGETS.creator]) {
    await transaction.execute(
      sql`select from ${table} where ${id} in (${lockIds}) order by ${id} for no key update`,
    );
  }
}

/**
 * Deletes the user's likes, favorites and follows, and lowers the counts of their targets. For
 * account deletion: tag weights are not changed, because they are deleted with the user.
 */
export async function removeUserReactions(transaction: Transaction, userId: string): Promise<void> {
  // Blocks new reactions of the user until the transaction ends.
  await transaction.execute(sql`select from users where id = ${userId} for update`);
  await lockReactionTargets(transaction, userId);

  for (const kind of ['like', 'favorite', 'follow'] as const) {
    const { table, targetTypes } = REACTIONS[kind];
    for (const targetType of targetTypes) {
      await transaction.execute(sql`
        with changed as (
          delete from ${table} where user_id = ${userId} and target_type = ${targetType} returning *),
        ${createCountUpdates(kind, targetType, -1)}
        select`);
    }
  }
}
