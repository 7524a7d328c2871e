import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import express from 'express';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/databases.ts';
import { createLocalConfig } from '../dev/local-config.ts';
import { migrateDatabase } from '../src/db/migrate-database.ts';
import { users } from '../src/db/schema/index.ts';
import { closeDependencies, createDependencies } from '../src/dependencies.ts';
import { jobs } from '../src/jobs.ts';
import { startApi, stopApi, waitForShutdownSignal } from '../src/lifecycle.ts';
import { createFakeReranker } from './fakes/fake-reranker.ts';
import { createMemoryMailer } from './fakes/memory-mailer.ts';
import { resetDatabase } from './support/reset-database.ts';

// The API and the worker for the end-to-end tests, with a fake mailer and a fake Reranker.
// The tests reach the fakes through a second server on CONTROL_PORT.

const { PORT, CONTROL_PORT } = process.env;
const databaseName = `hitokoma_e2e_${PORT}`;
const config = createLocalConfig({
  DATABASE_URL: getDatabaseUrl(databaseName),
  PORT,
  PUBLIC_URL: `http://127.0.0.1:${PORT}`,
  MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'hitokoma-e2e-')),
});
await dropDatabase(databaseName);
await createDatabase(databaseName);
await migrateDatabase(config.DATABASE_URL);

const createFakes = () => ({ mailer: createMemoryMailer(), reranker: createFakeReranker() });
const dependencies = { ...createDependencies(config), ...createFakes() };

const controlServer = express()
  .post('/reset', async (_request, response) => {
    await resetDatabase(dependencies.db);
    Object.assign(dependencies, createFakes());
    response.end();
  })
  .get('/mails', (_request, response) => response.json(dependencies.mailer.mails))
  .get('/reranker/calls', (_request, response) => response.json(dependencies.reranker.calls))
  .put('/reranker/mode/:mode', (request, response) => {
    dependencies.reranker.mode = request.params.mode;
    response.end();
  })
  .put('/moderators/:userId', async (request, response) => {
    await dependencies.db
      .update(users)
      .set({ isModerator: true })
      .where(eq(users.id, request.params.userId));
    response.end();
  })
  .listen(Number(CONTROL_PORT), '127.0.0.1');
await dependencies.jobQueue.startWorkers(dependencies, jobs);
const apiServer = await startApi(dependencies);

await waitForShutdownSignal();
await Promise.all([stopApi(apiServer), stopApi(controlServer)]);
await closeDependencies(dependencies);
await dropDatabase(databaseName);
await rm(config.MEDIA_DIRECTORY, { recursive: true });
