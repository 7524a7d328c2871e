import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { installJobQueues } from '../adapters/job-queue.ts';
import { jobs } from '../jobs.ts';
import { createLogger } from '../logger.ts';
import { connectDatabase } from './client.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const db = connectDatabase(databaseUrl, createLogger('error'));
  try {
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await installJobQueues(db, jobs);
  } finally {
    await db.$client.end();
  }
}
