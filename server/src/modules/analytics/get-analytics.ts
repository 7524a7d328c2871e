import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { executePrepared, getOnlyRow } from '../../db/queries.ts';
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

interface Activity {
  viewDays: { date: string; viewCount: number; completedCount: number }[];
  releaseDates: string[];
  newFollowerCount: number;
}

async function loadActivity(db: Database, period: Period, scope: Scope): Promise<Activity> {
  const query = sql`
    with public_episodes as (
      select id, published_at from episodes where series_id in (${scope.seriesIds}) and is_public),
    view_days as (
      select ${selectLocalDate(sql`at`, period)} as date, count(*) as "viewCount",
        count(*) filter (where completed) as "completedCount"
      from watch_events
      where episode_id in (select id from public_episodes) and viewed and at >= ${period.startsAt}
      group by date)
    select
      array(select to_json(view_days) from view_days) as "viewDays",
      array(
        select ${selectLocalDate(sql`published_at`, period)} from public_episodes
        where published_at >= ${period.startsAt}) as "releaseDates",
      (select count(distinct user_id)::int from follows
        where target_id in (${scope.followTargetIds}) and created_at >= ${period.startsAt}
      ) as "newFollowerCount"`;
  const { rows } = await executePrepared<Activity>(db, query);
  return getOnlyRow(rows);
}

async function summarizePeriod(
  db: Database,
  period: Period,
  scope: Scope,
): Promise<StudioAnalytics> {
  const { viewDays, releaseDates, newFollowerCount } = await loadActivity(db, period, scope);
  const viewCount = viewDays.reduce((sum, day) => sum + day.viewCount, 0);
  const completedCount = viewDays.reduce((sum, day) => sum + day.completedCount, 0);
  return {
    viewCount,
    completionRate: viewCount === 0 ? null : completedCount / viewCount,
    newFollowerCount,
    days: period.dates.map((date) => ({
      date,
      viewCount: viewDays.find((day) => day.date === date)?.viewCount ?? 0,
      hasRelease: releaseDates.includes(date),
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
