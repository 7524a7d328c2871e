import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { executePrepared } from '../../db/queries.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { createTagWeightUpdate, TAG_WEIGHT_DELTAS } from '../recommendations/tag-weights.ts';
import { createCountUpdates, REACTIONS, type ReactionKind } from './reaction-counts.ts';
import { selectLockRow, TARGETS } from './reaction-targets.ts';
import type { ReactionState, Target } from './schemas.ts';

export interface Reaction extends Target {
  kind: ReactionKind;
  userId: string;
}

/**
 * Runs `statement`, which inserts or deletes the reaction's row, and applies the change, if any, to
 * counts and tag weights. Returns the target's count, or null unless the target is public.
 */
async function changeReaction(
  transaction: Transaction,
  reaction: Reaction,
  sign: 1 | -1,
  statement: SQL,
): Promise<number | null> {
  const { kind, userId, targetType, targetId } = reaction;
  const target = TARGETS[targetType];

  // User, target, reaction: deletions of accounts and targets lock in the same order.
  const lock = sql`
    ${selectLockRow(reaction)} and exists (select from users where id = ${userId} for key share)
    for no key update`;
  const { rowCount } = await executePrepared(transaction, lock);
  if (rowCount === 0) return null;

  // One statement, because other reactions to the target wait during every round trip.
  const appliedTags = sql`(select applied_tags from changed)`;
  const change = sql`
    with changed as (${statement} returning *), ${createCountUpdates(kind, targetType, sign)},
    updated_weights as (${createTagWeightUpdate(userId, appliedTags, sign * TAG_WEIGHT_DELTAS[kind])})
    select ${REACTIONS[kind].countColumn} + ${sign} * (select count(*)::int from changed) as count
    from ${target.table} where ${target.id} = ${targetId} and ${target.isPublic}`;
  const { rows } = await executePrepared<{ count: number }>(transaction, change);
  return rows[0]?.count ?? null;
}

/** Idempotent. Throws 404 unless the target is public. */
export async function addReaction(
  transaction: Transaction,
  reaction: Reaction,
  createdAt = new Date(),
): Promise<ReactionState> {
  const { kind, userId, targetType, targetId } = reaction;
  const target = TARGETS[targetType];
  const insertion = sql`
    insert into ${REACTIONS[kind].table} (user_id, target_type, target_id, applied_tags, created_at)
    select ${userId}, ${targetType}, ${target.id}, ${target.tags}, ${createdAt}
    from ${target.table} where ${target.id} = ${targetId} and ${target.isPublic}
    on conflict do nothing`;

  const count = await changeReaction(transaction, reaction, 1, insertion);
  if (count === null) throw createNotFoundError('Target', targetId);
  return { isActive: true, count };
}

/** Idempotent. Also succeeds for a target that was hidden or deleted. */
export async function removeReaction(
  transaction: Transaction,
  reaction: Reaction,
): Promise<ReactionState> {
  const { kind, userId, targetType, targetId } = reaction;
  const deletion = sql`
    delete from ${REACTIONS[kind].table}
    where user_id = ${userId} and target_type = ${targetType} and target_id = ${targetId}`;

  const count = await changeReaction(transaction, reaction, -1, deletion);
  return { isActive: false, count: count ?? 0 };
}
