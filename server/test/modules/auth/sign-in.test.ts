import { describe, expect, it } from 'vitest';
import { signInCodes } from '../../../src/db/schema/index.ts';
import { createViewer } from '../../support/factories.ts';
import { createClient, dependencies } from '../../support/test-server.ts';

const EMAIL = 'mio@example.com';

async function requestCode(body = {}) {
  await createClient()
    .post('/auth/code')
    .send({ email: EMAIL, ...body })
    .expect(204);
  return dependencies.mailer.getLatestCode(EMAIL);
}

const verifyCode = (code, email = EMAIL) =>
  createClient().post('/auth/verify').send({ email, code });
const verifyConcurrently = (code, count) =>
  Promise.all(Array.from({ length: count }, () => verifyCode(code)));
const getIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');

describe('POST /auth/code', () => {
  it('gives the code a lifetime of 10 minutes', async () => {
    await requestCode();

    const [{ expiresAt }] = await dependencies.db.select().from(signInCodes);
    expect((expiresAt - Date.now()) / 60_000).toBeCloseTo(10, 0);
  });

  it('does not store the code itself', async () => {
    const code = await requestCode();

    const [row] = await dependencies.db.select().from(signInCodes);
    expect(Object.values(row)).not.toContain(code);
  });

  it('writes the mail in Japanese on request', async () => {
    await requestCode({ language: 'ja' });

    expect(dependencies.mailer.mails[0].subject).toContain('確認コード');
  });

  it('rejects a malformed address with a field error', async () => {
    const response = await createClient()
      .post('/auth/code')
      .send({ email: 'a@example.com, b@example.com' });

    expect(response.body).toMatchObject({
      code: 'validation_failed',
      fieldErrors: { email: [expect.any(String)] },
    });
  });

  it('invalidates the earlier code', async () => {
    const earlierCode = await requestCode();

    await requestCode();

    expect((await verifyCode(earlierCode)).body.code).toBe('code_incorrect');
  });
});

describe('POST /auth/verify', () => {
  it('returns a working token for a new user', async () => {
    const { body } = await verifyCode(await requestCode());

    const response = await createClient(body.token).get('/me');

    expect(response.body).toMatchObject({ email: EMAIL, displayName: null, isCreator: false });
  });

  it('finds the existing user regardless of case and surrounding spaces', async () => {
    const viewer = await createViewer({ email: EMAIL });

    const response = await verifyCode(await requestCode(), ' Mio@Example.COM ');

    expect(response.body.user.id).toBe(viewer.id);
  });

  it('accepts a code in spaced full-width digits', async () => {
    const code = await requestCode();

    const response = await verifyCode(
      code.replace(/\d/g, (digit) => `${'０１２３４５６７８９'[digit]} `),
    );

    expect(response.status).toBe(200);
  });

  it('rejects an incorrect code with 400', async () => {
    const response = await verifyCode(getIncorrectCode(await requestCode()));

    expect([response.status, response.body.code]).toEqual([400, 'code_incorrect']);
  });

  it('rejects an expired code with 400', async () => {
    const code = await requestCode();
    await dependencies.db.update(signInCodes).set({ expiresAt: new Date(Date.now() - 1) });

    const response = await verifyCode(code);

    expect([response.status, response.body.code]).toEqual([400, 'code_expired']);
  });

  it('accepts the code on the fifth attempt', async () => {
    const code = await requestCode();
    await verifyConcurrently(getIncorrectCode(code), 4);

    expect((await verifyCode(code)).status).toBe(200);
  });

  it('rejects the code on the sixth attempt', async () => {
    const code = await requestCode();
    await verifyConcurrently(getIncorrectCode(code), 5);

    expect((await verifyCode(code)).body.code).toBe('code_attempts_exceeded');
  });

  it('compares only 5 of 20 concurrent attempts', async () => {
    const responses = await verifyConcurrently(getIncorrectCode(await requestCode()), 20);

    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
  });

  it('accepts a code once under concurrent use', async () => {
    const responses = await verifyConcurrently(await requestCode(), 4);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});
