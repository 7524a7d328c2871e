import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { dependencies } from './test-server.ts';

async function countBlockedConnections() {
  const { rowCount } = await dependencies.db.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

export async function waitForBlockedConnections(connectionCount) {
  await expect.poll(countBlockedConnections).toBe(connectionCount);
}

/** Blocks writes to `tables` while `action` runs. */
export function blockWrites(tables, action) {
  return dependencies.db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${sql.join(tables, sql`, `)} in share mode`);
    await action();
  });
}

/**
 * Runs the operations that `startOperations` returns, and blocks writes to `tables` until each one
 * waits for a lock. Their transactions therefore overlap on every run, not by chance.
 */
export async function raceWrites(tables, startOperations) {
  let results;
  await blockWrites(tables, () => {
    const operations = startOperations();
    results = Promise.all(operations);
    return waitForBlockedConnections(operations.length);
  });
  return results;
}
