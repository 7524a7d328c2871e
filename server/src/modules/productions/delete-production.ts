import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { productions, series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { deleteImage } from '../media/image-references.ts';
import { deleteReferences } from '../series/delete-references.ts';
import { lockOwnedProduction } from './production-access.ts';

/** Deletes a production with its memberships and avatar. The caller holds the production lock. */
export async function deleteProduction(
  dependencies: Dependencies,
  transaction: Transaction,
  productionId: string,
): Promise<void> {
  const seriesCount = await transaction.$count(series, eq(series.ownerId, productionId));
  if (seriesCount > 0) {
    throw new HttpError(
      'production_has_series',
      `Production ${productionId} still owns ${seriesCount} series`,
    );
  }

  const { avatar } = await transaction
    .delete(productions)
    .where(eq(productions.id, productionId))
    .returning()
    .then(getOnlyRow);
  await deleteReferences(transaction, [productionId]);
  await deleteImage(dependencies, transaction, avatar);
}

export function deleteProductionAsUser(
  dependencies: Dependencies,
  userId: string,
  productionId: string,
): Promise<void> {
  return dependencies.db.transaction(async (transaction) => {
    await lockOwnedProduction(transaction, userId, productionId);
    await deleteProduction(dependencies, transaction, productionId);
  });
}
