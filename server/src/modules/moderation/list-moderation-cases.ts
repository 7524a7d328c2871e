import { and, eq, inArray, sql } from 'drizzle-orm';
import { episodes, reports } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTimeKeyset, type Page } from '../../http/pagination.ts';
import { loadFeedItems } from '../episodes/load-episodes.ts';
import { isReportOpen } from './moderation-state.ts';
import type { ModerationCase } from './schemas.ts';

/** Includes episodes that are not hidden yet, because a single report can need action. */
export async function listModerationCases(
  dependencies: Dependencies,
  moderatorId: string,
  cursor: string | undefined,
): Promise<Page<ModerationCase>> {
  const { db } = dependencies;
  const columns = {
    time: sql`min(${reports.createdAt})`.mapWith(reports.createdAt),
    id: reports.episodeId,
  };
  const keyset = createTimeKeyset(columns, cursor, { isOldestFirst: true });
  const page = await db
    .select(columns)
    .from(reports)
    .innerJoin(episodes, eq(episodes.id, reports.episodeId))
    .where(isReportOpen)
    .groupBy(reports.episodeId)
    .having(keyset.condition)
    .orderBy(...keyset.order)
    .limit(keyset.limit)
    .then(keyset.createPage);

  const episodeIds = page.items.map(({ id }) => id);
  const feedItems = await loadFeedItems(dependencies, moderatorId, episodeIds);
  const openReports = await db
    .select()
    .from(reports)
    .where(and(inArray(reports.episodeId, episodeIds), isReportOpen))
    .orderBy(reports.createdAt);

  const items = page.items.flatMap(({ id, time }) => {
    const episode = feedItems.find((feedItem) => feedItem.id === id);
    const episodeReports = openReports.filter((report) => report.episodeId === id);
    return episode ? { episode, reports: episodeReports, firstReportedAt: time } : [];
  });
  return { ...page, items };
}
