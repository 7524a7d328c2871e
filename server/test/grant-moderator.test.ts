import { execa } from 'execa';
import { expect, it } from 'vitest';
import { createViewer } from './support/factories.ts';
import { dependencies } from './support/test-server.ts';

function runCommand(...commandArguments) {
  return execa('tsx', ['src/grant-moderator.ts', ...commandArguments], {
    env: { DATABASE_URL: dependencies.config.DATABASE_URL },
    preferLocal: true,
    reject: false,
  });
}

it('grants the role regardless of the case of the address', async () => {
  const { client } = await createViewer({ email: 'mio@example.com' });

  await runCommand('Mio@Example.com');

  expect((await client.get('/moderation/queue')).status).toBe(200);
});

it('fails for an address that has no user', async () => {
  const result = await runCommand('mio@example.com');

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('No user has') });
});

it('prints the usage when the address is missing', async () => {
  const result = await runCommand();

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Usage:') });
});
