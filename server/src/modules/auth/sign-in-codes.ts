import { randomInt } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.ts';
import { signInCodes, users } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { areHmacsEqual, computeHmac } from '../../signing.ts';
import { MINUTE_MS } from '../../time.ts';
import type { CodeRequest, Session, Verification } from './schemas.ts';
import { createSession } from './sessions.ts';
import { composeSignInMail } from './sign-in-mail.ts';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Replaces any earlier code of the address. */
export async function sendSignInCode(
  { db, config, mailer, logger }: Dependencies,
  { email, language }: CodeRequest,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    codeHmac: computeHmac(config, 'sign-in-code', `${email}:${code}`),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });

  try {
    await mailer.sendMail({
      to: email,
      ...composeSignInMail(language, code, CODE_LIFETIME_MINUTES),
    });
  } catch (error) {
    // An SMTP rejection usually quotes the recipient.
    logger.error(
      { reason: String(error).replaceAll(email, '[recipient]') },
      'SMTP delivery failed',
    );
    throw new HttpError('mail_unavailable', 'The SMTP server did not accept the message');
  }
}

/** Counts the attempt before comparing, so that concurrent attempts cannot exceed the limit. */
async function checkAttempt({ db }: Dependencies, email: string, codeHmac: string): Promise<void> {
  const [storedCode] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(eq(signInCodes.email, email))
    .returning();

  if (!storedCode || storedCode.expiresAt <= new Date()) {
    throw new HttpError('code_expired', 'code has expired or was already used');
  }
  if (storedCode.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new HttpError('code_attempts_exceeded', `code allows ${MAX_ATTEMPT_COUNT} attempts`);
  }
  if (!areHmacsEqual(storedCode.codeHmac, codeHmac))
    throw new HttpError('code_incorrect', 'code is incorrect');
}

/** Creates the user at their first sign-in. */
export async function verifySignInCode(
  dependencies: Dependencies,
  { email, code }: Verification,
): Promise<Session> {
  const codeHmac = computeHmac(dependencies.config, 'sign-in-code', `${email}:${code}`);
  await checkAttempt(dependencies, email, codeHmac);

  return dependencies.db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHmac, codeHmac)));
    if (rowCount === 0) throw new HttpError('code_expired', 'code was already used');

    const user = await transaction
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()
      .then(getOnlyRow);
    return { token: await createSession(transaction, user.id), user };
  });
}
