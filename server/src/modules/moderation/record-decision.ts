import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.ts';
import { moderationDecisions, reports } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { lockSeriesOfEpisode } from '../episodes/episode-access.ts';
import { isReportOpen, setModerationState } from './moderation-state.ts';
import type { Decision } from './schemas.ts';

/** Requires open reports, so that a moderator with a stale queue cannot overwrite a decision. */
export function recordDecision(
  { db }: Dependencies,
  moderatorId: string,
  { episodeId, action }: Decision,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockSeriesOfEpisode(transaction, episodeId);
    const decision = await transaction
      .insert(moderationDecisions)
      .values({ episodeId, moderatorId, action })
      .returning()
      .then(getOnlyRow);

    const { rowCount } = await transaction
      .update(reports)
      .set({ decisionId: decision.id })
      .where(and(eq(reports.episodeId, episodeId), isReportOpen));
    if (rowCount === 0) {
      throw new HttpError('not_found', `Episode ${episodeId} has no open reports`);
    }

    await setModerationState(transaction, episodeId, action === 'restore' ? 'visible' : 'removed');
  });
}
