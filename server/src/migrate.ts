import { z } from 'zod';
import { migrateDatabase } from './db/migrate-database.ts';

const { DATABASE_URL } = z.object({ DATABASE_URL: z.url() }).parse(process.env);
await migrateDatabase(DATABASE_URL);
