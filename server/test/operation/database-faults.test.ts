import { expect, it, onTestFinished } from 'vitest';
import { runDuringOutage } from '../support/database-faults.ts';
import { createViewer } from '../support/factories.ts';
import { dependencies } from '../support/test-server.ts';

it('answers service_unavailable during an outage', async () => {
  const { client } = await createViewer();

  const response = await runDuringOutage(() => client.get('/me'));

  expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
});

it('accepts a write after an outage', async () => {
  const { client } = await createViewer();
  await runDuringOutage(() => client.get('/me'));

  const response = await client.put('/me').send({ displayName: 'Mio' });

  expect(response.status).toBe(200);
});

it('releases a connection that is dropped as a transaction begins', async () => {
  const pool = dependencies.db.$client;
  pool.once('acquire', (client) => client.connection.stream.destroy());

  await expect(dependencies.db.transaction(async () => {})).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(pool.idleCount);
});

it("answers storage_full when the database's disk is full", async () => {
  const { client } = await createViewer();
  await dependencies.db.execute(`
    create function raise_disk_full() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger disk_full before update on users execute function raise_disk_full()`);
  onTestFinished(() => dependencies.db.$client.query('drop function raise_disk_full cascade'));

  const response = await client.put('/me').send({ displayName: 'Mio' });

  expect(response).toMatchObject({ status: 507, body: { code: 'storage_full' } });
});
