import { parseConfig } from './config.ts';
import { closeDependencies, createDependencies } from './dependencies.ts';
import { jobs } from './jobs.ts';
import { waitForShutdownSignal } from './lifecycle.ts';

const dependencies = createDependencies(parseConfig(process.env));
await dependencies.jobQueue.startWorkers(dependencies, jobs);
dependencies.logger.info('Worker started');

await waitForShutdownSignal();
await closeDependencies(dependencies);
