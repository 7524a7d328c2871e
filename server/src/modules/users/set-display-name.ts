import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createAccountDeletedError } from '../../http/errors.ts';
import type { User } from './schemas.ts';

export async function setDisplayName(
  { db }: Dependencies,
  userId: string,
  displayName: string,
): Promise<User> {
  const [user] = await db
    .update(users)
    .set({ displayName })
    .where(eq(users.id, userId))
    .returning();
  if (!user) throw createAccountDeletedError();
  return user;
}
