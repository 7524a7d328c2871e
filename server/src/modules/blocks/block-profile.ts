import { and, eq, inArray, or } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { blocks, notifications, productionMembers, productions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError, HttpError } from '../../http/errors.ts';
import { loadProfileSummaries } from '../profiles/load-profile-summaries.ts';
import { removeReaction } from '../reactions/change-reaction.ts';
import type { BlockTarget } from './schemas.ts';

/** Deletes the user's invites from a production, or from every production that a creator owns. */
async function deleteInvites(
  transaction: Transaction,
  userId: string,
  profileId: string,
): Promise<void> {
  const productionIds = transaction
    .select({ id: productions.id })
    .from(productions)
    .where(or(eq(productions.id, profileId), eq(productions.ownerId, profileId)));
  await transaction
    .delete(productionMembers)
    .where(
      and(
        eq(productionMembers.userId, userId),
        eq(productionMembers.status, 'invited'),
        inArray(productionMembers.productionId, productionIds),
      ),
    );
  await transaction
    .delete(notifications)
    .where(and(eq(notifications.userId, userId), inArray(notifications.refId, productionIds)));
}

export async function blockProfile(
  dependencies: Dependencies,
  userId: string,
  target: BlockTarget,
): Promise<void> {
  const { targetType, targetId } = target;
  if (targetId === userId) {
    throw new HttpError('invalid_request', "targetId must not be the caller's own id");
  }
  const [profile] = await loadProfileSummaries(dependencies, userId, [targetId]);
  if (profile?.type !== targetType) throw createNotFoundError('Profile', targetId);

  await dependencies.db.transaction(async (transaction) => {
    await transaction
      .insert(blocks)
      .values({ userId, ...target })
      .onConflictDoNothing();
    await removeReaction(transaction, { kind: 'follow', userId, ...target });
    await deleteInvites(transaction, userId, targetId);
  });
}

export async function unblockProfile(
  { db }: Dependencies,
  userId: string,
  { targetId }: BlockTarget,
): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.targetId, targetId)));
}
