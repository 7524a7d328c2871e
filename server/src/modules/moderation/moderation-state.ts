import { eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { episodes, reports } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Episode } from '../episodes/schemas.ts';
import { refreshSeriesTotals } from '../series/refresh-series-totals.ts';

export const isReportOpen = isNull(reports.decisionId);

/** The caller holds the series lock. */
export async function setModerationState(
  transaction: Transaction,
  episodeId: string,
  moderationState: Episode['moderationState'],
): Promise<void> {
  const [episode] = await transaction
    .update(episodes)
    .set({ moderationState })
    .where(eq(episodes.id, episodeId))
    .returning({ seriesId: episodes.seriesId });
  if (!episode) throw createNotFoundError('Episode', episodeId);
  await refreshSeriesTotals(transaction, episode.seriesId);
}
