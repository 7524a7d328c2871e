import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { creatorProfiles, notifications, productionMembers } from '../../db/schema/index.ts';
import { createNotFoundError, HttpError } from '../../http/errors.ts';
import type { MembershipStatus } from './schemas.ts';

// The caller of each function in this file holds the production lock.

const MAX_PRODUCTIONS_PER_CREATOR = 10;

function matchMembership(productionId: string, creatorId: string) {
  return and(
    eq(productionMembers.productionId, productionId),
    eq(productionMembers.userId, creatorId),
  );
}

/** The lock guards the number of the creator's active memberships. */
export async function lockCreator(transaction: Transaction, creatorId: string): Promise<void> {
  const [creator] = await transaction
    .select({ id: creatorProfiles.userId })
    .from(creatorProfiles)
    .where(eq(creatorProfiles.userId, creatorId))
    .for('no key update');
  if (!creator) throw createNotFoundError('Creator', creatorId);
}

export async function findMembershipStatus(
  transaction: Transaction,
  productionId: string,
  creatorId: string,
): Promise<MembershipStatus | undefined> {
  const [membership] = await transaction
    .select()
    .from(productionMembers)
    .where(matchMembership(productionId, creatorId));
  return membership?.status;
}

/** Deletes a membership of any status, and the notification of its invite. */
export async function deleteMembership(
  transaction: Transaction,
  productionId: string,
  creatorId: string,
): Promise<void> {
  await transaction.delete(productionMembers).where(matchMembership(productionId, creatorId));
  await transaction
    .delete(notifications)
    .where(and(eq(notifications.refId, productionId), eq(notifications.userId, creatorId)));
}

/** Makes the creator an active member, in place of any invite or join request. */
export async function activateMembership(
  transaction: Transaction,
  productionId: string,
  creatorId: string,
): Promise<void> {
  await lockCreator(transaction, creatorId);
  const activeCount = await transaction.$count(
    productionMembers,
    and(eq(productionMembers.userId, creatorId), eq(productionMembers.status, 'active')),
  );
  if (activeCount >= MAX_PRODUCTIONS_PER_CREATOR) {
    throw new HttpError(
      'production_limit_reached',
      `Creator ${creatorId} can belong to at most ${MAX_PRODUCTIONS_PER_CREATOR} productions`,
    );
  }

  await deleteMembership(transaction, productionId, creatorId);
  await transaction
    .insert(productionMembers)
    .values({ productionId, userId: creatorId, status: 'active', joinedAt: new Date() });
}
