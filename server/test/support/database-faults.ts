import pg from 'pg';
import { expect } from 'vitest';
import { runMaintenanceQuery } from '../../dev/databases.ts';
import { databaseName } from './test-server.ts';

/** Terminates connections to the test's own database: all, or those of one application. */
export async function terminateConnections(applicationName = '%') {
  const { rows } = await runMaintenanceQuery(
    `select pid, pg_terminate_backend(pid) from pg_stat_activity
     where datname = $1 and application_name like $2`,
    [databaseName, applicationName],
  );
  const pids = rows.map(({ pid }) => pid);
  await expect
    .poll(() => runMaintenanceQuery('select from pg_stat_activity where pid = any($1)', [pids]))
    .toHaveProperty('rowCount', 0);
}

function setConnectionsAllowed(isAllowed) {
  return runMaintenanceQuery(
    `alter database ${pg.escapeIdentifier(databaseName)} allow_connections ${isAllowed}`,
  );
}

/** Terminates connections like terminateConnections, and refuses new ones while `action` runs. */
export async function runDuringOutage(action, applicationName = undefined) {
  await setConnectionsAllowed(false);
  try {
    await terminateConnections(applicationName);
    return await action();
  } finally {
    await setConnectionsAllowed(true);
  }
}
