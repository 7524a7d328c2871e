import { expect, it } from 'vitest';
import { sessions } from '../../../src/db/schema/index.ts';
import { deleteExpiredCredentialsJob } from '../../../src/modules/auth/jobs.ts';
import { DAY_MS, getPastDate } from '../../../src/time.ts';
import { createViewer } from '../../support/factories.ts';
import { createClient, dependencies } from '../../support/test-server.ts';

const setIdleDays = (days) =>
  dependencies.db.update(sessions).set({ lastUsedAt: getPastDate(days * DAY_MS) });

it('revokes the token on sign-out', async () => {
  const { client } = await createViewer();

  await client.post('/auth/sign-out').expect(204);

  expect((await client.get('/me')).status).toBe(401);
});

it('rejects a token that was unused for more than 90 days', async () => {
  const { client } = await createViewer();
  await setIdleDays(91);

  expect((await client.get('/me')).status).toBe(401);
});

it('extends a session when it is used', async () => {
  const { client } = await createViewer();
  await setIdleDays(89);

  await client.get('/me').expect(200);

  const [session] = await dependencies.db.select().from(sessions);
  expect(session.lastUsedAt.getTime()).toBeGreaterThan(getPastDate(DAY_MS).getTime());
});

it('does not store the token itself', async () => {
  const { token } = await createViewer();

  expect(JSON.stringify(await dependencies.db.select().from(sessions))).not.toContain(token);
});

it('rejects an unknown token on a public route', async () => {
  expect((await createClient('unknown').get('/health')).status).toBe(401);
});

it('deletes only expired sessions in the cleanup job', async () => {
  await createViewer();
  await setIdleDays(91);
  const activeViewer = await createViewer();

  await deleteExpiredCredentialsJob.run(dependencies, {});

  expect(await dependencies.db.select().from(sessions)).toMatchObject([
    { userId: activeViewer.id },
  ]);
});
