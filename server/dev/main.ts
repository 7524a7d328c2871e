import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { migrateDatabase } from '../src/db/migrate-database.ts';
import { createDependencies } from '../src/dependencies.ts';
import { jobs } from '../src/jobs.ts';
import { startApi } from '../src/lifecycle.ts';
import { consoleMailer } from './console-mailer.ts';
import { createDatabaseIfMissing, databaseUrl } from './databases.ts';
import { seedDemo } from './demo/seed/seed-demo.ts';
import { printTestLogins } from './demo/test-logins.ts';
import { createLocalConfig } from './local-config.ts';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
const config = createLocalConfig({
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: `http://localhost:${process.env.PORT ?? 4000}`,
  MEDIA_DIRECTORY: fileURLToPath(new URL(`../.data/media/${databaseName}`, import.meta.url)),
  ...process.env,
});

await execa('ffmpeg', ['-version']).catch(() =>
  exitWithMessage('FFmpeg was not found. Install it, or add its directory to PATH.'),
);
await createDatabaseIfMissing(databaseName).catch((error: Error) => exitWithMessage(error.message));
await migrateDatabase(databaseUrl);

const dependencies = { ...createDependencies(config), mailer: consoleMailer };
await startApi(dependencies).catch((error: Error) =>
  exitWithMessage(`The API cannot listen (${error.message}). Set PORT.`),
);
await dependencies.jobQueue.startWorkers(dependencies, jobs);
console.log(`API: ${config.PUBLIC_URL}`);
printTestLogins();

await seedDemo(dependencies).then(
  () => console.log('The demo catalog is complete.'),
  (error: unknown) => console.error('The demo seed failed. The next start continues it.', error),
);
