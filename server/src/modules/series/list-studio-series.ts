import { and, eq, ne, or, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../db/queries.ts';
import { episodes, series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTimeKeyset, type Page } from '../../http/pagination.ts';
import { loadSeriesSummaries } from './load-series-summaries.ts';
import type { StudioSeries } from './schemas.ts';

const attentionPriority = sql`case
  when ${episodes.moderationState} <> 'visible' then 1
  when ${episodes.status} = 'failed' then 2
  when ${episodes.status} = 'uploading' then 3
  when ${episodes.status} = 'processing' then 4
  when ${episodes.scheduledAt} is not null then 5
  else 6 end`;

const getStudioDetailsQuery = cachePreparedQuery((db) => {
  const { id, number, status, scheduledAt, moderationState } = episodes;
  const isInSeries = eq(episodes.seriesId, series.id);
  const pending = db
    .select({ id, number, status, scheduledAt, moderationState })
    .from(episodes)
    .where(and(isInSeries, or(ne(status, 'published'), ne(moderationState, 'visible'))))
    .orderBy(attentionPriority, number)
    .limit(1)
    .as('pending');
  return db
    .select({
      id: series.id,
      totalEpisodeCount: db.$count(episodes, isInSeries),
      pendingEpisode: {
        id: pending.id,
        number: pending.number,
        status: pending.status,
        scheduledAt: pending.scheduledAt,
        moderationState: pending.moderationState,
      },
    })
    .from(series)
    .leftJoinLateral(pending, sql`true`)
    .where(sql`${series.id} = any(${sql.placeholder('ids')})`)
    .prepare('load_studio_details');
});

/** The series of the creator and of their productions, newest first. */
export async function listStudioSeries(
  dependencies: Dependencies,
  userId: string,
  cursor: string | undefined,
): Promise<Page<StudioSeries>> {
  const { db } = dependencies;
  // Selects the same series as isSeriesEditor, in a form that can use the series_owner index.
  const isEditable = sql`${series.ownerId} = any(${userId}::uuid || array(
    select production_id from production_members where user_id = ${userId} and status = 'active'))`;
  const columns = { time: series.createdAt, id: series.id };
  const keyset = createTimeKeyset(columns, cursor);
  const page = keyset.createPage(
    await db
      .select(columns)
      .from(series)
      .where(and(isEditable, keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.limit),
  );

  const ids = page.items.map(({ id }) => id);
  const [summaries, detailRows] = await Promise.all([
    loadSeriesSummaries(dependencies, userId, ids),
    getStudioDetailsQuery(db).execute({ ids }),
  ]);
  const items = summaries.flatMap((summary) => {
    const details = detailRows.find(({ id }) => id === summary.id);
    return details ? { ...summary, ...details } : [];
  });
  return { items, nextCursor: page.nextCursor };
}
