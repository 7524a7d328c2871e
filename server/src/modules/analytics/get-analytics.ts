import { and, count, countDistinct, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { episodes, follows, watchEvents } from '../../db/schema/index.ts';
import { getEditableSeries } from '../series/series-access.ts';
import { listEpisodeAnalytics } from './list-episode-analytics.ts';
import { getRecentPeriod, selectLocalDate, type Period } from './periods.ts';
import type { SeriesAnalytics, StudioAnalytics } from './schemas.ts';

const DAY_COUNT = 28;

/** Queries that select the series whose views count, and the targets whose followers count. */
interface Scope {
  seriesIds: SQL;
  followTargetIds: SQL;
}

async function summarizePeriod(
  db: Database,
  period: Period,
  scope: Scope,
): Promise<StudioAnalytics> {
  const isInScope = sql`${episodes.seriesId} in (${scope.seriesIds}) and ${episodes.isPublic}`;
  const [viewDays, releaseDays, followers] = await Promise.all([
    db
      .select({
        date: selectLocalDate(watchEvents.at, period),
        viewCount: count(),
        completedCount: sql<number>`count(*) filter (where ${watchEvents.completed})::int`,
      })
      .from(watchEvents)
      .innerJoin(episodes, eq(episodes.id, watchEvents.episodeId))
      .where(and(isInScope, watchEvents.viewed, gte(watchEvents.at, period.startsAt)))
      .groupBy(({ date }) => date),
    db
      .selectDistinct({ date: selectLocalDate(episodes.publishedAt, period) })
      .from(episodes)
      .where(and(isInScope, gte(episodes.publishedAt, period.startsAt))),
    db
      .select({ userCount: countDistinct(follows.userId) })
      .from(follows)
      .where(
        and(
          sql`${follows.targetId} in (${scope.followTargetIds})`,
          gte(follows.createdAt, period.startsAt),
        ),
      ),
  ]);

  const viewCount = viewDays.reduce((sum, day) => sum + day.viewCount, 0);
  const completedCount = viewDays.reduce((sum, day) => sum + day.completedCount, 0);
  return {
    viewCount,
    completionRate: viewCount === 0 ? null : completedCount / viewCount,
    newFollowerCount: getOnlyRow(followers).userCount,
    days: period.dates.map((date) => ({
      date,
      viewCount: viewDays.find((day) => day.date === date)?.viewCount ?? 0,
      hasRelease: releaseDays.some((day) => day.date === date),
    })),
  };
}

/** Covers the creator, the productions where they are an active member, and the series of both. */
export async function getStudioAnalytics(
  db: Database,
  userId: string,
  timeZone: string,
): Promise<StudioAnalytics> {
  const ownerIds = sql`
    select ${userId}::uuid union all
    select production_id from production_members where user_id = ${userId} and status = 'active'`;
  const seriesIds = sql`select id from series where owner_id in (${ownerIds})`;
  const period = await getRecentPeriod(db, timeZone, DAY_COUNT);
  return summarizePeriod(db, period, {
    seriesIds,
    followTargetIds: sql`${ownerIds} union all ${seriesIds}`,
  });
}

export async function getSeriesAnalytics(
  db: Database,
  userId: string,
  seriesId: string,
  timeZone: string,
): Promise<SeriesAnalytics> {
  await getEditableSeries(db, userId, seriesId);
  const seriesIds = sql`select ${seriesId}::uuid`;
  const period = await getRecentPeriod(db, timeZone, DAY_COUNT);
  const [summary, episodeAnalytics] = await Promise.all([
    summarizePeriod(db, period, { seriesIds, followTargetIds: seriesIds }),
    listEpisodeAnalytics(db, seriesId, period),
  ]);
  return { ...summary, episodes: episodeAnalytics };
}
