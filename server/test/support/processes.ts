import { onTestFinished } from 'vitest';
import { startServerProcess } from '../../dev/server-process.ts';
import { dependencies } from './test-server.ts';

/** Identifies the database connections of these processes. */
export const PROCESS_APPLICATION_NAME = 'hitokoma-process';

/** Runs a production entry point on the test's database and media storage, until the test ends. */
async function startEntryPoint(entryPath, environment) {
  const serverProcess = await startServerProcess(['--import', 'tsx', entryPath], {
    ...dependencies.config,
    LOG_LEVEL: 'info',
    PGAPPNAME: PROCESS_APPLICATION_NAME,
    ...environment,
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

export async function startApiProcess(environment = {}) {
  const api = await startEntryPoint('src/main.ts', environment);
  return { ...api, url: await api.waitForUrl('API started') };
}

export async function startWorkerProcess(environment = {}) {
  const worker = await startEntryPoint('src/worker.ts', environment);
  await worker.waitForLogLine('Worker started');
  return worker;
}
