import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { getDatabaseError, SQLSTATE } from '../../db/errors.ts';
import { executePrepared, getOnlyRow } from '../../db/queries.ts';
import { HttpError } from '../../http/errors.ts';

/** Consecutive calendar days in a time zone. */
export interface Period {
  /** As YYYY-MM-DD, oldest first. */
  dates: string[];
  /** The first instant of each date. */
  dayStarts: Date[];
  startsAt: Date;
}

/** The last `dayCount` days, including today. Throws 400 if PostgreSQL does not know `timeZone`. */
export async function getRecentPeriod(
  db: Database,
  timeZone: string,
  dayCount: number,
): Promise<Period> {
  const query = sql`
    select array_agg(to_char(date, 'YYYY-MM-DD') order by date) as dates,
      array_agg(date::timestamp at time zone ${timeZone} order by date) as "dayStarts",
      min(date)::timestamp at time zone ${timeZone} as "startsAt"
    from (
      select (now() at time zone ${timeZone})::date - age as date
      from generate_series(0, ${dayCount - 1}) age) days`;
  try {
    const { rows } = await executePrepared<Period>(db, query);
    return getOnlyRow(rows);
  } catch (error) {
    if (getDatabaseError(error)?.code !== SQLSTATE.invalidParameter) throw error;
    throw new HttpError(
      'validation_failed',
      `timeZone must be an IANA time zone, got ${timeZone}`,
      {
        fieldErrors: { timeZone: ['must be an IANA time zone'] },
      },
    );
  }
}

/** The day of a `timestamp` within the period, in the format of `dates`. */
export function selectLocalDate(timestamp: SQLWrapper, { dates, dayStarts }: Period) {
  // AT TIME ZONE would look up the zone by name for each row.
  const dayNumber = sql`width_bucket(${timestamp}, ${sql.param(dayStarts)}::timestamptz[])`;
  return sql<string>`(${sql.param(dates)}::text[])[${dayNumber}]`;
}
