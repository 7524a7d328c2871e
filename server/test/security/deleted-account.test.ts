import { expect, it, vi } from 'vitest';
import { series, unclaimedImages } from '../../src/db/schema/index.ts';
import { findSessionUser } from '../../src/modules/auth/sessions.ts';
import { deleteAccount } from '../../src/modules/users/delete-account.ts';
import { createCreator } from '../support/factories.ts';
import { raceWrites } from '../support/race-writes.ts';
import { dependencies } from '../support/test-server.ts';
import { findAuthorizedRole } from './access-table.ts';
import { WRITE_OPERATIONS } from './operations.ts';
import { createScenario } from './scenario.ts';
import { sendValidRequest } from './valid-requests.ts';

vi.mock('../../src/modules/auth/sessions.ts', { spy: true });

/** Sends a valid request whose user is deleted between its authentication and its handler. */
async function sendAsDeletedUser(operationId) {
  const scenario = await createScenario();
  const role = findAuthorizedRole(operationId);
  findSessionUser.mockImplementationOnce(async () => {
    await deleteAccount(dependencies, scenario.users[role]);
    return scenario.users[role];
  });
  return sendValidRequest(scenario, role, operationId);
}

it.each(WRITE_OPERATIONS)('$operationId is no server error', async ({ operationId }) => {
  expect((await sendAsDeletedUser(operationId)).status).toBeLessThan(500);
});

it.each(['updateCurrentUser', 'getFeed', 'createSeries'])('%s answers 401', async (operationId) => {
  expect((await sendAsDeletedUser(operationId)).status).toBe(401);
});

it('leaves no series that is created during the deletion', async () => {
  const { client } = await createCreator();

  await raceWrites([series, unclaimedImages], () => [
    client.post('/series').send({ title: 'Night Train', synopsis: '', tags: [] }),
    client.delete('/me').expect(204),
  ]);

  expect(await dependencies.db.$count(series)).toBe(0);
});
