import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import {
  creatorProfiles,
  reports,
  signInCodes,
  unclaimedImages,
  users,
} from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteImage } from '../media/image-references.ts';
import { removeUserReactions } from '../reactions/remove-user-reactions.ts';
import { deleteReferences } from '../series/delete-references.ts';
import { deleteOwnedSeries, transferOrDeleteProductions } from './owned-work.ts';
import type { User } from './schemas.ts';

/** Deletes the avatar, and images that were uploaded and never used. */
async function deleteUserImages(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const profileRows = await transaction
    .select({ image: creatorProfiles.avatar })
    .from(creatorProfiles)
    .where(eq(creatorProfiles.userId, userId))
    .for('update');
  const unclaimedRows = await transaction
    .delete(unclaimedImages)
    .where(eq(unclaimedImages.uploaderId, userId))
    .returning();
  for (const { image } of [...profileRows, ...unclaimedRows]) {
    await deleteImage(dependencies, transaction, image);
  }
}

export function deleteAccount(dependencies: Dependencies, user: User): Promise<void> {
  return dependencies.db.transaction(async (transaction) => {
    // Deletions run one at a time: two users who reacted to each other's work would deadlock.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('delete-account'))`);
    await transaction.select().from(users).where(eq(users.id, user.id)).for('update');

    await deleteOwnedSeries(dependencies, transaction, user.id);
    await transferOrDeleteProductions(dependencies, transaction, user.id);
    await removeUserReactions(transaction, user.id);
    await deleteUserImages(dependencies, transaction, user.id);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    // A report still needs review, so it stays, without its link to the user.
    await transaction
      .update(reports)
      .set({ reporterKey: sql`${reports.id}` })
      .where(eq(reports.reporterKey, user.id));

    // Cascades to sessions, the creator profile, memberships, credits, history and preferences.
    await transaction.delete(users).where(eq(users.id, user.id));
    await deleteReferences(transaction, [user.id]);
  });
}
