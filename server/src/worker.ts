import { parseConfig } from './config.ts';
import { closeDependencies, createDependencies } from './dependencies.ts';
import { jobs } from './jobs.ts';
import { startMetricsServer, waitForShutdownSignal } from './lifecycle.ts';

const shutdownSignal = waitForShutdownSignal();
const dependencies = createDependencies(parseConfig(process.env));
const { logger, jobQueue } = dependencies;
// pg-boss does not await the query that records a job's result, so a dropped connection would
// terminate the process. The job runs again after it expires.
process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));
await startMetricsServer(dependencies);
await jobQueue.startWorkers(dependencies, jobs);
logger.info('Worker started');

await shutdownSignal;
logger.info('Worker stopping');
await closeDependencies(dependencies);
// Also terminates an FFmpeg process whose job was returned to the queue.
process.exit();
