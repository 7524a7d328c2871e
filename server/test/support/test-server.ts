import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { createLocalConfig } from '../../dev/local-config.ts';
import { createBoss } from '../../src/adapters/job-queue.ts';
import { closeDependencies, createDependencies } from '../../src/dependencies.ts';
import { jobs } from '../../src/jobs.ts';
import { startApi, stopApi } from '../../src/lifecycle.ts';
import { createLogger } from '../../src/logger.ts';
import { createMemoryMailer } from '../fakes/memory-mailer.ts';
import { resetDatabase } from './reset-database.ts';

// Importing this module gives each test of the file a listening API, an empty database and empty
// media storage. A test replaces a dependency by assigning to `dependencies`.

const PUBLIC_URL = 'http://hitokoma.test';
export const databaseName = `hitokoma_test_${randomUUID()}`;
let sharedDependencies;

export let dependencies;
export let httpServer;
export let logLines = [];

beforeAll(async () => {
  await createDatabase(databaseName, inject('templateName'));
  const config = createLocalConfig({
    DATABASE_URL: getDatabaseUrl(databaseName),
    PORT: '0',
    PUBLIC_URL,
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'hitokoma-test-')),
  });
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  sharedDependencies = createDependencies(config, logger);
});

beforeEach(async ({ onTestFailed }) => {
  logLines = [];
  dependencies = { ...sharedDependencies, mailer: createMemoryMailer() };
  httpServer = await startApi(dependencies);
  onTestFailed(() => console.error(logLines.filter((line) => line.includes('"err"')).join('')));
});

afterEach(async () => {
  await stopApi(httpServer);
  await resetDatabase(sharedDependencies.db);
  await rm(sharedDependencies.config.MEDIA_DIRECTORY, { recursive: true, force: true });
});

afterAll(async () => {
  await closeDependencies(sharedDependencies);
  await dropDatabase(databaseName);
});

/** A supertest agent, signed out when `token` is omitted. */
export function createClient(token = undefined, serverOrUrl = httpServer) {
  const agent = supertest.agent(serverOrUrl);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

/** Converts a URL in a response to a path that a client can request. */
export function getRequestPath(url) {
  return url.replace(PUBLIC_URL, '');
}

/** Runs due jobs, including those that they enqueue, until none is left. */
export async function runJobs(selectedJobs = jobs) {
  const boss = createBoss(dependencies.db);
  for (const job of selectedJobs) {
    const [entry] = await boss.fetch(job.name);
    if (!entry) continue;
    await job.run(dependencies, entry.data);
    await boss.complete(job.name, entry.id);
    return runJobs(selectedJobs);
  }
}
