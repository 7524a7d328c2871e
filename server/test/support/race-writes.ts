import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { dependencies } from './test-server.ts';

const BLOCKING_TIMEOUT_MS = 30_000;

async function countBlockedConnections() {
  const { rowCount } = await dependencies.db.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/**
 * Runs the operations that `startOperations` returns, and blocks writes to `tables` until each one
 * waits for a lock. Their transactions therefore overlap on every run, not by chance.
 */
export async function raceWrites(tables, startOperations) {
  let results;
  await dependencies.db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${sql.join(tables, sql`, `)} in share mode`);
    const operations = startOperations();
    results = Promise.all(operations);
    await expect
      .poll(countBlockedConnections, { timeout: BLOCKING_TIMEOUT_MS })
      .toBe(operations.length);
  });
  return results;
}
