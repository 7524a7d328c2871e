import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { productions } from '../../db/schema/index.ts';
import { createNotFoundError, HttpError } from '../../http/errors.ts';

type ProductionRow = typeof productions.$inferSelect;

/** The lock guards the owner and the memberships, and is taken before any creator's. */
export async function lockProduction(
  transaction: Transaction,
  productionId: string,
): Promise<ProductionRow> {
  const [production] = await transaction
    .select()
    .from(productions)
    .where(eq(productions.id, productionId))
    .for('no key update');
  if (!production) throw createNotFoundError('Production', productionId);
  return production;
}

export async function lockOwnedProduction(
  transaction: Transaction,
  userId: string,
  productionId: string,
): Promise<ProductionRow> {
  const production = await lockProduction(transaction, productionId);
  if (production.ownerId !== userId) {
    throw new HttpError(
      'owner_required',
      `This operation requires the owner of production ${productionId}`,
    );
  }
  return production;
}
