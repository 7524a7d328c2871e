import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { creatorProfiles, episodes, productions, reports, series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { lockSeriesOfEpisode } from '../episodes/episode-access.ts';
import { isReportOpen, setModerationState } from './moderation-state.ts';
import type { NewReport } from './schemas.ts';

const REPORT_COUNT_THRESHOLD = 3;

/** The values that identify a reported episode after its deletion. Throws 404 unless it is public. */
async function getEpisodeSnapshot(transaction: Transaction, episodeId: string) {
  const [snapshot] = await transaction
    .select({
      episodeTitle: episodes.title,
      seriesTitle: series.title,
      ownerName: sql<string>`coalesce(${creatorProfiles.name}, ${productions.name})`,
    })
    .from(episodes)
    .innerJoin(series, eq(series.id, episodes.seriesId))
    .leftJoin(creatorProfiles, eq(creatorProfiles.userId, series.ownerCreatorId))
    .leftJoin(productions, eq(productions.id, series.ownerProductionId))
    .where(and(eq(episodes.id, episodeId), episodes.isPublic));
  if (!snapshot) throw createNotFoundError('Episode', episodeId);
  return snapshot;
}

/** Ignores a reporter's second report of an episode, also after a moderator has restored it. */
export function reportEpisode(
  { db }: Dependencies,
  reporterKey: string,
  report: NewReport,
): Promise<void> {
  const { episodeId } = report;
  return db.transaction(async (transaction) => {
    // Without the lock, concurrent reports would not count each other.
    await lockSeriesOfEpisode(transaction, episodeId);
    const snapshot = await getEpisodeSnapshot(transaction, episodeId);
    await transaction
      .insert(reports)
      .values({ ...report, ...snapshot, reporterKey })
      .onConflictDoNothing();

    const openReportCount = await transaction.$count(
      reports,
      and(eq(reports.episodeId, episodeId), isReportOpen),
    );
    if (openReportCount >= REPORT_COUNT_THRESHOLD) {
      await setModerationState(transaction, episodeId, 'hidden');
    }
  });
}
