import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.ts';
import { productions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createProfileValues, type ProfileInput } from '../profiles/profile-input.ts';
import { lockUser } from '../users/lock-user.ts';
import { getProduction } from './get-production.ts';
import { activateMembership } from './membership-rows.ts';
import { lockOwnedProduction } from './production-access.ts';
import type { Production } from './schemas.ts';

export async function createProduction(
  dependencies: Dependencies,
  userId: string,
  input: ProfileInput,
): Promise<Production> {
  const productionId = await dependencies.db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const values = await createProfileValues(dependencies, transaction, userId, input);
    const { id } = await transaction
      .insert(productions)
      .values({ ownerId: userId, ...values })
      .returning()
      .then(getOnlyRow);
    await activateMembership(transaction, id, userId);
    return id;
  });
  return getProduction(dependencies, userId, productionId);
}

export async function updateProduction(
  dependencies: Dependencies,
  userId: string,
  productionId: string,
  changes: Partial<ProfileInput>,
): Promise<Production> {
  await dependencies.db.transaction(async (transaction) => {
    const production = await lockOwnedProduction(transaction, userId, productionId);
    const values = await createProfileValues(dependencies, transaction, userId, {
      ...production,
      ...changes,
    });
    await transaction.update(productions).set(values).where(eq(productions.id, productionId));
  });
  return getProduction(dependencies, userId, productionId);
}
