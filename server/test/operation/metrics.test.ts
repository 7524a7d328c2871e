import { register } from 'prom-client';
import supertest from 'supertest';
import { beforeEach, expect, it } from 'vitest';
import { createMetricsApp } from '../../src/metrics.ts';
import { publishDueEpisodesJob } from '../../src/modules/episodes/jobs.ts';
import { runDuringOutage } from '../support/database-faults.ts';
import { startWorkerProcess } from '../support/processes.ts';
import { createClient, dependencies } from '../support/test-server.ts';

beforeEach(() => register.resetMetrics());

async function fetchMetrics() {
  const { text } = await supertest(createMetricsApp(dependencies)).get('/metrics').expect(200);
  return text;
}

it('reports latency by operation and status', async () => {
  await createClient().get('/me');

  expect(await fetchMetrics()).toContain(
    'http_request_duration_seconds_count{operation="getCurrentUser",status="401"} 1\n',
  );
});

it('counts only due jobs as queue depth', async () => {
  const { db, jobQueue } = dependencies;
  await jobQueue.enqueueJob(db, publishDueEpisodesJob, {});
  await jobQueue.enqueueJob(db, publishDueEpisodesJob, {}, { startAfter: new Date('2999-01-01') });

  expect(await fetchMetrics()).toContain('job_queue_depth{queue="publish-due-episodes"} 1\n');
});

it('serves the other metrics during a database outage', async () => {
  expect(await runDuringOutage(fetchMetrics)).toContain('reranker_fallbacks_total 0\n');
});

it('serves no metrics on the port of the API', async () => {
  expect((await createClient().get('/metrics')).status).toBe(404);
});

it('listens on loopback whatever HOST is', async () => {
  const worker = await startWorkerProcess({ HOST: '0.0.0.0', METRICS_PORT: '0' });

  const metricsUrl = await worker.waitForUrl('Metrics server started');

  expect(new URL(metricsUrl).hostname).toBe('127.0.0.1');
});
