import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.ts';
import { users } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { User } from './schemas.ts';

export function setDisplayName(
  { db }: Dependencies,
  userId: string,
  displayName: string,
): Promise<User> {
  return db
    .update(users)
    .set({ displayName })
    .where(eq(users.id, userId))
    .returning()
    .then(getOnlyRow);
}
