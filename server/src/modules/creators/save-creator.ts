import { and, eq, not } from 'drizzle-orm';
import { creatorProfiles, users } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError, HttpError } from '../../http/errors.ts';
import { getProfile } from '../profiles/get-profile.ts';
import { createProfileValues, type ProfileInput } from '../profiles/profile-input.ts';
import type { Profile } from '../profiles/schemas.ts';

export async function registerCreator(
  dependencies: Dependencies,
  userId: string,
  input: ProfileInput,
): Promise<Profile> {
  await dependencies.db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(users)
      .set({ isCreator: true })
      .where(and(eq(users.id, userId), not(users.isCreator)));
    if (rowCount === 0)
      throw new HttpError('already_creator', `User ${userId} is already a creator`);

    const values = await createProfileValues(dependencies, transaction, userId, input);
    await transaction.insert(creatorProfiles).values({ userId, ...values });
  });
  return getProfile(dependencies, userId, { type: 'creator', id: userId });
}

export async function updateCreator(
  dependencies: Dependencies,
  userId: string,
  creatorId: string,
  changes: Partial<ProfileInput>,
): Promise<Profile> {
  await dependencies.db.transaction(async (transaction) => {
    const matchesCreator = eq(creatorProfiles.userId, creatorId);
    const [creator] = await transaction
      .select()
      .from(creatorProfiles)
      .where(matchesCreator)
      .for('update');
    if (!creator) throw createNotFoundError('Creator', creatorId);
    if (creatorId !== userId)
      throw new HttpError('forbidden', `creatorId must be the caller's id, got ${creatorId}`);

    const values = await createProfileValues(dependencies, transaction, userId, {
      ...creator,
      ...changes,
    });
    await transaction.update(creatorProfiles).set(values).where(matchesCreator);
  });
  return getProfile(dependencies, userId, { type: 'creator', id: creatorId });
}
