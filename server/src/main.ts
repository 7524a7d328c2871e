import { parseConfig } from './config.ts';
import { closeDependencies, createDependencies } from './dependencies.ts';
import { startApi, stopApi, waitForShutdownSignal } from './lifecycle.ts';

const dependencies = createDependencies(parseConfig(process.env));
const server = await startApi(dependencies);
dependencies.logger.info({ address: server.address() }, 'API started');

await waitForShutdownSignal();
await stopApi(server);
await closeDependencies(dependencies);
