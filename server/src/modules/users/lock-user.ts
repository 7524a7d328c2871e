import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { users } from '../../db/schema/index.ts';
import { createAccountDeletedError } from '../../http/errors.ts';

/**
 * Makes a deletion of the caller's account wait, so that it also deletes what `transaction` creates.
 * Throws 401 if the deletion came first. Take this lock before any other.
 */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  if (!user) throw createAccountDeletedError();
}
