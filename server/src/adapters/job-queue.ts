import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, Queryable } from '../db/client.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from './job.ts';

const POLLING_INTERVAL_SEC = 0.5;
const INTERACTIVE_POLLING_INTERVAL_MS = 100;
const MAINTENANCE_INTERVAL_SEC = 15;
const SHUTDOWN_TIMEOUT_MS = 30_000;
const DEFAULT_QUEUE_OPTIONS = {
  retryLimit: 5,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 120,
};

type QueueDepth = { name: string; jobCount: number };

export interface JobQueue {
  /** The job is committed or rolled back with `transaction`. */
  enqueueJob<Payload extends object>(
    transaction: Queryable,
    job: Job<Payload>,
    payload: NoInfer<Payload>,
    options?: { startAfter: Date },
  ): Promise<void>;
  startWorkers(dependencies: Dependencies, jobs: Job[]): Promise<void>;
  countDueJobs(): Promise<QueueDepth[]>;
  /** Waits for running jobs, and returns those that outlast SHUTDOWN_TIMEOUT_MS to the queue. */
  stop(): Promise<void>;
}

/** Runs pg-boss's `$1`-style statements in a Drizzle transaction. */
function adaptTransaction(transaction: Queryable): PgBoss.Db {
  return {
    executeSql(text, values) {
      const chunks = text
        .split(/\$(\d+)/)
        .map((part, index) =>
          index % 2 === 0 ? sql.raw(part) : sql.param(values[Number(part) - 1]),
        );
      return transaction.execute(sql.join(chunks));
    },
  };
}

export function createBoss(db: Database, options: PgBoss.ConstructorOptions = {}): PgBoss {
  return new PgBoss({
    db: { executeSql: (text, values) => db.$client.query(text, values) },
    migrate: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SEC,
    ...options,
  });
}

export function createJobQueue(db: Database, logger: Logger): JobQueue {
  const boss = createBoss(db);
  boss.on('error', (error) => logger.error({ err: error }, 'Job queue error'));

  async function startWorker(dependencies: Dependencies, job: Job): Promise<void> {
    if (job.schedule) await boss.schedule(job.name, job.schedule, {});
    const workOptions = { batchSize: 1, pollingIntervalSeconds: POLLING_INTERVAL_SEC };
    const workerId = await boss.work(job.name, workOptions, async ([entry]) => {
      try {
        await job.run(dependencies, entry?.data);
      } catch (error) {
        logger.error({ err: error, jobName: job.name, jobId: entry?.id }, 'Job failed');
        throw error;
      }
      // Without this, a backlog drains at one job per polling interval.
      boss.notifyWorker(workerId);
    });
    if (job.isInteractive) {
      // pg-boss accepts no polling interval below 0.5 s.
      setInterval(() => boss.notifyWorker(workerId), INTERACTIVE_POLLING_INTERVAL_MS).unref();
    }
  }

  return {
    async enqueueJob(transaction, job, payload, options) {
      await boss.send(job.name, payload, { ...options, db: adaptTransaction(transaction) });
    },
    async startWorkers(dependencies, jobs) {
      await boss.start();
      for (const job of jobs) await startWorker(dependencies, job);
    },
    // pg-boss's getQueueSize would also count the jobs of releases that are scheduled for later.
    async countDueJobs() {
      const { rows } = await db.execute<QueueDepth>(sql`
        select name, (
          select count(*)::int from pgboss.job
          where job.name = queue.name and state < 'active' and start_after <= now()) as "jobCount"
        from pgboss.queue`);
      return rows;
    },
    stop: () => boss.stop({ timeout: SHUTDOWN_TIMEOUT_MS }),
  };
}

/** Creates or upgrades pg-boss's schema, and the queue of each job. */
export async function installJobQueues(db: Database, jobs: Job[]): Promise<void> {
  const boss = createBoss(db, { migrate: true, supervise: false, schedule: false });
  await boss.start();
  for (const { name, queueOptions } of jobs) {
    const queue = { name, ...DEFAULT_QUEUE_OPTIONS, ...queueOptions };
    await boss.createQueue(name, queue);
    await boss.updateQueue(name, queue);
  }
  await boss.stop({ graceful: false });
}
