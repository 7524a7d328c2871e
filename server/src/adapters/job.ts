import type PgBoss from 'pg-boss';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';

interface JobOptions<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  queueOptions?: Omit<PgBoss.Queue, 'name'>;
  /** A cron expression in UTC. A scheduled run has the payload `{}`. */
  schedule?: string;
  /** Whether a user waits for the job, so that workers poll its queue more often. */
  isInteractive?: boolean;
}

export interface Job<Payload extends object = object> extends JobOptions<Payload> {
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
}

/** A job can run more than once, so `handlePayload` must be idempotent. */
export function defineJob<Payload extends object>(
  options: JobOptions<Payload>,
  handlePayload: (dependencies: Dependencies, payload: Payload) => Promise<void>,
): Job<Payload> {
  return {
    ...options,
    run: (dependencies, payload) =>
      handlePayload(dependencies, options.payloadSchema.parse(payload)),
  };
}
