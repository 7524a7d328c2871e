import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createApp } from './app.ts';
import type { Dependencies } from './dependencies.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export async function startApi(dependencies: Dependencies): Promise<Server> {
  const { HOST, PORT } = dependencies.config;
  const server = createServer(createApp(dependencies)).listen(PORT, HOST);
  await once(server, 'listening');
  return server;
}

/** Lets running requests finish, for at most SHUTDOWN_TIMEOUT_MS. */
export async function stopApi(server: Server): Promise<void> {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearTimeout(timeout);
}

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
