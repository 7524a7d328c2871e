import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { blocks, notifications, productionMembers, productions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { lockUser } from '../users/lock-user.ts';
import {
  activateMembership,
  deleteMembership,
  findMembershipStatus,
  lockCreator,
} from './membership-rows.ts';
import { lockOwnedProduction, lockProduction } from './production-access.ts';

/** A blocked invite or join request is dropped silently, because an error would reveal the block. */
async function hasBlockedAny(
  transaction: Transaction,
  userId: string,
  targetIds: string[],
): Promise<boolean> {
  const condition = and(eq(blocks.userId, userId), inArray(blocks.targetId, targetIds));
  return (await transaction.$count(blocks, condition)) > 0;
}

/** Invites the creator, or approves their join request. */
export function inviteCreator(
  { db }: Dependencies,
  userId: string,
  productionId: string,
  creatorId: string,
): Promise<void> {
  return db.transaction(async (transaction) => {
    const { ownerId } = await lockOwnedProduction(transaction, userId, productionId);
    const status = await findMembershipStatus(transaction, productionId, creatorId);
    if (status === 'requested') return activateMembership(transaction, productionId, creatorId);
    if (status) return;

    await lockCreator(transaction, creatorId);
    if (await hasBlockedAny(transaction, creatorId, [productionId, ownerId])) return;

    await transaction
      .insert(productionMembers)
      .values({ productionId, userId: creatorId, status: 'invited' });
    await transaction
      .insert(notifications)
      .values({ userId: creatorId, kind: 'invite', refId: productionId });
  });
}

/** Sends a join request, or accepts an invite. */
export function joinProduction(
  { db }: Dependencies,
  userId: string,
  productionId: string,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const { ownerId } = await lockProduction(transaction, productionId);
    const status = await findMembershipStatus(transaction, productionId, userId);
    if (status === 'invited') return activateMembership(transaction, productionId, userId);
    if (status) return;

    if (await hasBlockedAny(transaction, ownerId, [userId])) return;

    await transaction
      .insert(productionMembers)
      .values({ productionId, userId, status: 'requested' });
  });
}

/** Ends a membership, an invite or a join request. The owner and the creator may each do so. */
export function removeMember(
  { db }: Dependencies,
  userId: string,
  productionId: string,
  creatorId: string,
): Promise<void> {
  return db.transaction(async (transaction) => {
    const { ownerId } =
      creatorId === userId
        ? await lockProduction(transaction, productionId)
        : await lockOwnedProduction(transaction, userId, productionId);
    if (creatorId === ownerId) {
      throw new HttpError(
        'ownership_transfer_required',
        `The owner must transfer production ${productionId} before leaving it`,
      );
    }
    await deleteMembership(transaction, productionId, creatorId);
  });
}

export function transferOwnership(
  { db }: Dependencies,
  userId: string,
  productionId: string,
  creatorId: string,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockOwnedProduction(transaction, userId, productionId);
    if ((await findMembershipStatus(transaction, productionId, creatorId)) !== 'active') {
      throw new HttpError(
        'membership_conflict',
        `creatorId must be an active member, got ${creatorId}`,
      );
    }
    await transaction
      .update(productions)
      .set({ ownerId: creatorId })
      .where(eq(productions.id, productionId));
  });
}
