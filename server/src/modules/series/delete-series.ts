import { and, eq, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { episodes, series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { deleteEpisodes } from '../episodes/delete-episodes.ts';
import { deleteImage } from '../media/image-references.ts';
import { deleteReferences } from './delete-references.ts';
import { lockEditableSeries } from './series-access.ts';

/** Deletes a series with its episodes, credits and files. The caller holds the series lock. */
export async function deleteSeries(
  dependencies: Dependencies,
  transaction: Transaction,
  seriesId: string,
): Promise<void> {
  await deleteEpisodes(dependencies, transaction, eq(episodes.seriesId, seriesId));
  const { cover } = await transaction
    .delete(series)
    .where(eq(series.id, seriesId))
    .returning()
    .then(getOnlyRow);
  await deleteReferences(transaction, [seriesId]);
  await deleteImage(dependencies, transaction, cover);
}

export function deleteSeriesAsUser(
  dependencies: Dependencies,
  userId: string,
  seriesId: string,
): Promise<void> {
  return dependencies.db.transaction(async (transaction) => {
    const { isOwner } = await lockEditableSeries(transaction, userId, seriesId);
    const releasedCount = await transaction.$count(
      episodes,
      and(eq(episodes.seriesId, seriesId), isNotNull(episodes.publishedAt)),
    );
    if (releasedCount > 0 && !isOwner) {
      throw new HttpError(
        'owner_required',
        `Deleting released series ${seriesId} requires the owner of its production`,
      );
    }
    await deleteSeries(dependencies, transaction, seriesId);
  });
}
