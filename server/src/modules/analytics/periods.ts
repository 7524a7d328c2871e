import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { getDatabaseError, SQLSTATE } from '../../db/errors.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { HttpError } from '../../http/errors.ts';

/** Consecutive calendar days in a time zone. */
export interface Period {
  timeZone: string;
  /** As YYYY-MM-DD, oldest first. */
  dates: string[];
  startsAt: Date;
}

/** The last `dayCount` days, including today. Throws 400 if PostgreSQL does not know `timeZone`. */
export async function getRecentPeriod(
  db: Database,
  timeZone: string,
  dayCount: number,
): Promise<Period> {
  try {
    const { rows } = await db.execute<{ dates: string[]; start: string }>(sql`
      select array_agg(to_char(date, 'YYYY-MM-DD') order by date) as dates,
        min(date)::timestamp at time zone ${timeZone} as start
      from (
        select (now() at time zone ${timeZone})::date - age as date
        from generate_series(0, ${dayCount - 1}) age) days`);
    const { dates, start } = getOnlyRow(rows);
    return { timeZone, dates, startsAt: new Date(start) };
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

/** The column `date`: the day of `timestamp`, in the format of `period.dates`. */
export function selectLocalDate(timestamp: SQLWrapper, { timeZone }: Period) {
  return sql<string>`(${timestamp} at time zone ${timeZone})::date`.as('date');
}
