import { expect, it } from 'vitest';
import { createClient, dependencies, logLines } from '../support/test-server.ts';
import { addViewerActivity } from '../support/viewer-activity.ts';
import { findAuthorizedRole } from './access-table.ts';
import { READ_OPERATIONS, WRITE_OPERATIONS } from './operations.ts';
import { createScenario, ROLES } from './scenario.ts';
import { sendValidRequest } from './valid-requests.ts';

/** The scenario's e-mail addresses, tokens and sign-in code that occur in `text`. */
function findSecrets({ users, signInCode }, text) {
  const secrets = Object.values(users)
    .flatMap(({ email, token }) => [email, token])
    .filter((secret) => secret && text.includes(secret));
  // Six digits also occur by chance inside ids and timestamps.
  return new RegExp(`\\b${signInCode}\\b`).test(text) ? [...secrets, signInCode] : secrets;
}

/** The secrets in the operation's response or in the log. A response may have the caller's address. */
async function findDisclosedSecrets(scenario, role, operationId) {
  const { headers, text } = await sendValidRequest(scenario, role, operationId);
  const responseSecrets = findSecrets(scenario, JSON.stringify({ headers, text }));
  return [
    ...responseSecrets.filter((secret) => secret !== scenario.users[role].email),
    ...findSecrets(scenario, logLines.join('')),
  ];
}

it.each(ROLES)('no read operation discloses an address, token or code to %s', async (role) => {
  const scenario = await createScenario();
  await addViewerActivity(scenario.users.viewer, scenario.publicEpisode);

  for (const { operationId } of READ_OPERATIONS) {
    expect(await findDisclosedSecrets(scenario, role, operationId), operationId).toEqual([]);
  }
});

it.each(WRITE_OPERATIONS)('$operationId discloses no address, token or code', async (operation) => {
  const scenario = await createScenario();
  const role = findAuthorizedRole(operation.operationId);

  const secrets = await findDisclosedSecrets(scenario, role, operation.operationId);

  expect(secrets).toEqual([]);
});

it('does not log the signature of a media URL', async () => {
  const scenario = await createScenario();

  await sendValidRequest(scenario, 'signedOut', 'getMedia');

  await expect.poll(() => logLines.join('')).toContain(scenario.readyEpisode.videoKey);
  expect(logLines.join('')).not.toContain('signature');
});

it('does not log the address that an SMTP rejection quotes', async () => {
  dependencies.mailer = { sendMail: ({ to }) => Promise.reject(new Error(`550 <${to}> unknown`)) };

  await createClient().post('/auth/code').send({ email: 'mio@example.com' }).expect(503);

  expect(logLines.join('')).not.toContain('mio@example.com');
});

it('does not log or return the parameters of a failed query', async () => {
  await dependencies.db.execute(`alter table sign_in_codes add check (email not like 'failing@%')`);

  const response = await createClient().post('/auth/code').send({ email: 'failing@example.com' });

  expect(response.status).toBe(500);
  expect(response.text + logLines.join('')).not.toContain('failing@example.com');
});
