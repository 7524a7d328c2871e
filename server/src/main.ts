import { parseConfig } from './config.ts';
import { closeDependencies, createDependencies } from './dependencies.ts';
import { startApi, startMetricsServer, stopApi, waitForShutdownSignal } from './lifecycle.ts';

const shutdownSignal = waitForShutdownSignal();
const dependencies = createDependencies(parseConfig(process.env));
await startMetricsServer(dependencies);
const server = await startApi(dependencies);
dependencies.logger.info({ address: server.address() }, 'API started');

await shutdownSignal;
dependencies.logger.info('API stopping');
await stopApi(server);
await closeDependencies(dependencies);
process.exit();
