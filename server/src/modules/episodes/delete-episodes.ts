import { eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { episodes } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { deleteMediaJob } from '../media/jobs.ts';
import { deleteReferences } from '../series/delete-references.ts';
import { refreshSeriesTotals } from '../series/refresh-series-totals.ts';
import { lockEditableEpisode } from './episode-access.ts';

/** Deletes the matching episodes with their files. The caller holds the series lock. */
export async function deleteEpisodes(
  { jobQueue }: Dependencies,
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  const deletedRows = await transaction
    .delete(episodes)
    .where(condition)
    .returning({ id: episodes.id });
  const episodeIds = deletedRows.map(({ id }) => id);
  await deleteReferences(transaction, episodeIds);
  await jobQueue.enqueueJob(transaction, deleteMediaJob, { groupIds: episodeIds });
}

export function deleteEpisodeAsUser(
  dependencies: Dependencies,
  userId: string,
  episodeId: string,
): Promise<void> {
  return dependencies.db.transaction(async (transaction) => {
    const { seriesId, publishedAt, isOwner } = await lockEditableEpisode(
      transaction,
      userId,
      episodeId,
    );
    if (publishedAt && !isOwner) {
      throw new HttpError(
        'owner_required',
        `Deleting released episode ${episodeId} requires the owner of its production`,
      );
    }
    await deleteEpisodes(dependencies, transaction, eq(episodes.id, episodeId));
    await refreshSeriesTotals(transaction, seriesId);
  });
}
