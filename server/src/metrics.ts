import express, { type Express, type RequestHandler } from 'express';
import { Counter, Gauge, Histogram, register } from 'prom-client';
import type { Dependencies } from './dependencies.ts';

const requestDuration = new Histogram({
  name: 'http_request_duration_seconds',
  help: 'The time from receiving the request headers to sending the last byte of the response',
  labelNames: ['operation', 'status'],
});

const queueDepth = new Gauge({
  name: 'job_queue_depth',
  help: 'Jobs that are due and that no worker has started',
  labelNames: ['queue'],
});

export const rerankerFallbacks = new Counter({
  name: 'reranker_fallbacks_total',
  help: 'Rankings served in scored order because the Reranker timed out or failed',
});

export function createRequestTimer(operation: string): RequestHandler {
  return (_request, response, next) => {
    const stopTimer = requestDuration.startTimer();
    response.on('finish', () => stopTimer({ operation, status: response.statusCode }));
    next();
  };
}

/** During a database outage the gauge has no samples, and the other metrics are still served. */
async function updateQueueDepth({ jobQueue, logger }: Dependencies): Promise<void> {
  const queues = await jobQueue.countDueJobs().catch((error: unknown) => {
    logger.warn({ err: error }, 'Counting due jobs failed');
    return [];
  });
  queueDepth.reset();
  for (const { name, jobCount } of queues) queueDepth.set({ queue: name }, jobCount);
}

export function createMetricsApp(dependencies: Dependencies): Express {
  return express().get('/metrics', async (_request, response) => {
    await updateQueueDepth(dependencies);
    response.type(register.contentType).send(await register.metrics());
  });
}
