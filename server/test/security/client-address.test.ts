import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { reports } from '../../src/db/schema/index.ts';
import { startApi, stopApi } from '../../src/lifecycle.ts';
import { createCreatorWithEpisode } from '../support/factories.ts';
import { sendReport } from '../support/moderation.ts';
import { createClient, dependencies } from '../support/test-server.ts';

/** Counts the clients that the server distinguishes: it stores one report per client address. */
async function countDistinctClients(client, forwardedForValues) {
  const { episode } = await createCreatorWithEpisode();
  for (const value of forwardedForValues) {
    await sendReport(client, episode).set('X-Forwarded-For', value).expect(204);
  }
  return dependencies.db.$count(reports);
}

async function createProxyClient() {
  const config = { ...dependencies.config, TRUSTED_PROXY_COUNT: 1 };
  const server = await startApi({ ...dependencies, config });
  onTestFinished(() => stopApi(server));
  return supertest.agent(server);
}

it('ignores X-Forwarded-For by default', async () => {
  const clientCount = await countDistinctClients(createClient(), ['192.0.2.1', '192.0.2.2']);

  expect(clientCount).toBe(1);
});

it('uses the address that a trusted proxy appends', async () => {
  const client = await createProxyClient();

  const clientCount = await countDistinctClients(client, ['192.0.2.1', '192.0.2.2']);

  expect(clientCount).toBe(2);
});

it('ignores addresses that the client sent to the trusted proxy', async () => {
  const client = await createProxyClient();

  const clientCount = await countDistinctClients(client, [
    '198.51.100.1, 192.0.2.1',
    '198.51.100.2, 192.0.2.1',
  ]);

  expect(clientCount).toBe(1);
});

it.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 1],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 2],
  ['::ffff:192.0.2.1', '192.0.2.1', 1],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 2],
])('counts %s and %s as %i', async (firstAddress, secondAddress, expectedCount) => {
  const client = await createProxyClient();

  const clientCount = await countDistinctClients(client, [firstAddress, secondAddress]);

  expect(clientCount).toBe(expectedCount);
});
