import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { createClient } from '../support/test-server.ts';
import { findAuthorizedRole } from './access-table.ts';
import { listInvalidBodies, listInvalidValues, listUnusualValues } from './input-values.ts';
import { READ_OPERATIONS, sendRequest, WRITE_OPERATIONS } from './operations.ts';
import { createRequestVariants } from './request-variants.ts';
import { createScenario } from './scenario.ts';
import { createValidRequest } from './valid-requests.ts';

/** Each request differs from the valid one in one value, so no other check can reject it first. */
async function sendVariants(operations, listValues, listBodies) {
  const scenario = await createScenario();
  const results = [];
  for (const operation of operations) {
    const { client } = scenario.users[findAuthorizedRole(operation.operationId)];
    const validRequest = createValidRequest(scenario, operation.operationId);
    const requests = [
      ...createRequestVariants(operation, validRequest, listValues),
      ...listBodies(operation).map((body) => ({ ...validRequest, body })),
    ];
    for (const request of requests) {
      const { status, req } = await sendRequest(client, operation, request);
      results.push({ status, url: req.path, body: inspect(request.body).slice(0, 500) });
    }
  }
  return results;
}

describe.each([
  ['every read operation', READ_OPERATIONS],
  ...WRITE_OPERATIONS.map((operation) => [operation.operationId, [operation]]),
])('%s', (_name, operations) => {
  it('answers invalid input with a 4xx', async () => {
    const results = await sendVariants(operations, listInvalidValues, listInvalidBodies);

    expect(results.filter(({ status }) => status < 400 || status >= 500)).toEqual([]);
  });

  it('answers unusual input without a 5xx', async () => {
    const results = await sendVariants(operations, listUnusualValues, () => ['', '{}']);

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

it('answers malformed percent-encoding in a path with 400', async () => {
  const response = await createClient().get('/series/%E0%A4%A');

  expect(response.status).toBe(400);
});

it.each([
  { 'Content-Encoding': 'gzip' },
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Content-Type': 'text/plain' },
])('answers a JSON body that is labeled %o with 400', async (headers) => {
  const body = JSON.stringify({ email: 'mio@example.com' });

  const response = await createClient().post('/auth/code').type('json').set(headers).send(body);

  expect(response.status).toBe(400);
});
