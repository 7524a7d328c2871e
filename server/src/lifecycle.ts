import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { collectDefaultMetrics } from 'prom-client';
import { createApp } from './app.ts';
import type { Dependencies } from './dependencies.ts';
import { createMetricsApp } from './metrics.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;
/** Longer than a reverse proxy's 60 s, so that the proxy never reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export async function startApi(dependencies: Dependencies): Promise<Server> {
  const { HOST, PORT } = dependencies.config;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(dependencies));
  await once(server.listen(PORT, HOST), 'listening');
  return server;
}

/** Lets running requests finish, for at most SHUTDOWN_TIMEOUT_MS. */
export async function stopApi(server: Server): Promise<void> {
  // close() leaves a keep-alive connection open if it has a running request at that moment.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Listens on loopback only, whatever HOST is, because the metrics need no token. */
export async function startMetricsServer(dependencies: Dependencies): Promise<void> {
  const { config, logger } = dependencies;
  if (config.METRICS_PORT === undefined) return;
  collectDefaultMetrics();
  const server = createServer(createMetricsApp(dependencies));
  await once(server.listen(config.METRICS_PORT, '127.0.0.1'), 'listening');
  logger.info({ address: server.address() }, 'Metrics server started');
}

/** The listeners stay, because execa terminates a process that has no other listener for a signal. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
