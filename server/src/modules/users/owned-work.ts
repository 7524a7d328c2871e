import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { productionMembers, productions, series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteProduction } from '../productions/delete-production.ts';
import { deleteSeries } from '../series/delete-series.ts';

/** `ownerId` is the id of a creator or a production. */
export async function deleteOwnedSeries(
  dependencies: Dependencies,
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  const ownedSeries = await transaction
    .select({ id: series.id })
    .from(series)
    .where(eq(series.ownerId, ownerId))
    .for('no key update');
  for (const { id } of ownedSeries) await deleteSeries(dependencies, transaction, id);
}

/** The longest-standing active member other than the owner. */
async function findSuccessorId(
  transaction: Transaction,
  productionId: string,
  ownerId: string,
): Promise<string | undefined> {
  const [member] = await transaction
    .select()
    .from(productionMembers)
    .where(
      and(
        eq(productionMembers.productionId, productionId),
        eq(productionMembers.status, 'active'),
        ne(productionMembers.userId, ownerId),
      ),
    )
    .orderBy(productionMembers.joinedAt)
    .limit(1);
  return member?.userId;
}

export async function transferOrDeleteProductions(
  dependencies: Dependencies,
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  const ownedProductions = await transaction
    .select({ id: productions.id })
    .from(productions)
    .where(eq(productions.ownerId, ownerId))
    .for('no key update');

  for (const { id } of ownedProductions) {
    const successorId = await findSuccessorId(transaction, id, ownerId);
    if (successorId) {
      await transaction
        .update(productions)
        .set({ ownerId: successorId })
        .where(eq(productions.id, id));
    } else {
      await deleteOwnedSeries(dependencies, transaction, id);
      await deleteProduction(dependencies, transaction, id);
    }
  }
}
