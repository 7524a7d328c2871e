import { and, eq, gte, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { watchEvents } from '../../db/schema/index.ts';
import { getRecentPeriod, selectLocalDate } from '../analytics/periods.ts';
import type { WatchTime } from './schemas.ts';

const DAY_COUNT = 7;

const watchedSecSum = sql`coalesce(sum(${watchEvents.watchedSec}), 0)`.mapWith(Number);

export async function getWatchTime(
  db: Database,
  userId: string,
  timeZone: string,
): Promise<WatchTime> {
  const period = await getRecentPeriod(db, timeZone, DAY_COUNT);
  const [totals, days] = await Promise.all([
    db
      .select({
        totalSec: watchedSecSum,
        completedEpisodeCount: sql<number>`count(distinct episode_id) filter (where completed)::int`,
      })
      .from(watchEvents)
      .where(eq(watchEvents.userId, userId)),
    db
      .select({
        date: selectLocalDate(watchEvents.at, period).as('date'),
        watchedSec: watchedSecSum,
      })
      .from(watchEvents)
      .where(and(eq(watchEvents.userId, userId), gte(watchEvents.at, period.startsAt)))
      .groupBy(({ date }) => date),
  ]);
  return {
    ...getOnlyRow(totals),
    days: period.dates.map(
      (date) => days.find((day) => day.date === date) ?? { date, watchedSec: 0 },
    ),
  };
}
