import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const SESSION_OPTIONS = [
  // JIT compilation takes longer than any query of this server runs.
  '-c jit=off',
  // For misspelled searches: "nigth" scores 0.5 against "night", and "nice" scores 0.4.
  '-c pg_trgm.word_similarity_threshold=0.45',
];
export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

type DrizzleTransaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];
export type Transaction = DrizzleTransaction & { $client: pg.PoolClient };

export interface Database extends NodePgDatabase {
  $client: pg.Pool;
  transaction<Result>(runQueries: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export type Queryable = Database | Transaction;

function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a server that disappeared without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_OPTIONS.join(' '),
  });
  // A dropped connection emits `error` on its client, and on the pool when idle. Either would
  // terminate the process without a listener.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'Connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = createPool(databaseUrl, logger);
  const connections = new WeakMap<pg.PoolClient, NodePgDatabase>();

  // Drizzle's own method never releases a connection on which BEGIN fails, so dropped connections
  // would exhaust the pool.
  const runTransaction: Database['transaction'] = async (runQueries) => {
    const client = await pool.connect();
    const connection = connections.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    connections.set(client, connection);
    return connection
      .transaction((transaction) => runQueries(Object.assign(transaction, { $client: client })))
      .finally(() => client.release());
  };
  return Object.assign(drizzle(pool, DRIZZLE_OPTIONS), { transaction: runTransaction });
}
