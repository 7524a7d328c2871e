import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { closeDependencies, createDependencies } from '../../src/dependencies.ts';
import { HOURLY_LIMITS } from '../../src/http/rate-limits.ts';
import { startApi, stopApi } from '../../src/lifecycle.ts';
import { HOUR_MS } from '../../src/time.ts';
import { createClient, dependencies } from '../support/test-server.ts';
import { getOperation, sendRequest } from './operations.ts';
import { createScenario } from './scenario.ts';
import { createValidRequest } from './valid-requests.ts';

const RATE_LIMITS = [
  { name: 'signInCodesPerEmail', limit: 5, operationId: 'sendSignInCode' },
  {
    name: 'signInCodesPerIp',
    limit: 100,
    operationId: 'sendSignInCode',
    createOverrides: (index) => ({ body: { email: `mio${index}@example.com` } }),
  },
  { name: 'verificationsPerIp', limit: 300, operationId: 'verifySignInCode' },
  { name: 'reportsPerReporter', limit: 20, operationId: 'reportEpisode' },
  { name: 'invitesPerUser', limit: 50, operationId: 'inviteCreator' },
  { name: 'uploadsPerUser', limit: 60, operationId: 'startUpload' },
  { name: 'imagesPerUser', limit: 100, operationId: 'uploadImage' },
];

/** A client of another API instance, which has its own connection pool. */
async function createSecondInstanceClient(token) {
  const { config, logger, mailer } = dependencies;
  const instanceDependencies = { ...createDependencies(config, logger), mailer };
  const server = await startApi(instanceDependencies);
  onTestFinished(async () => {
    await stopApi(server);
    await closeDependencies(instanceDependencies);
  });
  return supertest.agent(server).auth(token, { type: 'bearer' });
}

it('has a case for every rate limit', () => {
  expect(RATE_LIMITS.map(({ name }) => name)).toEqual(Object.keys(HOURLY_LIMITS));
});

it.each(RATE_LIMITS)(
  '$name allows $limit requests across two instances, then answers 429 with Retry-After',
  async ({ limit, operationId, createOverrides }) => {
    const scenario = await createScenario();
    const { owner } = scenario.users;
    const clients = [owner.client, await createSecondInstanceClient(owner.token)];
    const validRequest = createValidRequest(scenario, operationId);

    const responses = [];
    for (let index = 0; index <= limit; index++) {
      const request = { ...validRequest, ...createOverrides?.(index) };
      responses.push(await sendRequest(clients[index % 2], getOperation(operationId), request));
    }

    expect(responses.findIndex(({ status }) => status === 429)).toBe(limit);
    expect(responses[limit].headers['retry-after']).toSatisfy((sec) => sec > 3000 && sec <= 3600);
  },
);

describe('after 5 codes for an address', () => {
  const requestCode = (email) => createClient().post('/auth/code').send({ email });
  const exhaustLimit = (email) => Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

  it('refuses the same address in another case', async () => {
    await exhaustLimit('mio@example.com');

    expect((await requestCode(' MIO@example.com')).status).toBe(429);
  });

  it('accepts another address', async () => {
    await exhaustLimit('mio@example.com');

    expect((await requestCode('ren@example.com')).status).toBe(204);
  });

  it('accepts the address again one hour later', async () => {
    await exhaustLimit('mio@example.com');

    vi.setSystemTime(Date.now() + HOUR_MS);
    onTestFinished(() => vi.useRealTimers());

    expect((await requestCode('mio@example.com')).status).toBe(204);
  });
});
