import type { Logger } from 'pino';
import { createMediaStorage } from './adapters/create-media-storage.ts';
import { createJobQueue, type JobQueue } from './adapters/job-queue.ts';
import { createSmtpMailer, type Mailer } from './adapters/mailer.ts';
import type { MediaStorage } from './adapters/media-storage.ts';
import type { Config } from './config.ts';
import { connectDatabase, type Database } from './db/client.ts';
import { createLogger } from './logger.ts';
import { createModelReranker, type Reranker } from './modules/recommendations/reranker.ts';

export interface Dependencies {
  config: Config;
  logger: Logger;
  db: Database;
  jobQueue: JobQueue;
  mailer: Mailer;
  storage: MediaStorage;
  reranker: Reranker;
}

export function createDependencies(
  config: Config,
  logger = createLogger(config.LOG_LEVEL),
): Dependencies {
  const db = connectDatabase(config.DATABASE_URL, logger);
  return {
    config,
    logger,
    db,
    jobQueue: createJobQueue(db, logger),
    mailer: createSmtpMailer(config),
    storage: createMediaStorage(config),
    reranker: createModelReranker(db),
  };
}

export async function closeDependencies({ jobQueue, db }: Dependencies): Promise<void> {
  await jobQueue.stop();
  await db.$client.end();
}
