import { expect, it } from 'vitest';
import { createViewer } from '../../support/factories.ts';

async function putDisplayName(displayName) {
  const { client } = await createViewer();
  return client.put('/me').send({ displayName });
}

it('saves the trimmed display name', async () => {
  expect((await putDisplayName('  Mio ')).body.displayName).toBe('Mio');
});

it('counts the length in code points', async () => {
  expect((await putDisplayName('🌙'.repeat(30))).status).toBe(200);
});

it.each([1, 31])('rejects a display name of %i characters', async (length) => {
  expect((await putDisplayName('a'.repeat(length))).status).toBe(400);
});
