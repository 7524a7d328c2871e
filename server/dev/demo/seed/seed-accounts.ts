import { eq } from 'drizzle-orm';
import type { Database } from '../../../src/db/client.ts';
import { getOnlyRow } from '../../../src/db/queries.ts';
import { users } from '../../../src/db/schema/index.ts';
import { demoViewers } from '../audience/viewers.ts';
import { demoCreators } from '../catalog/profiles.ts';
import type { CreatorKey } from '../catalog/types.ts';
import { TEST_LOGINS } from '../test-logins.ts';

export async function seedAccounts(db: Database): Promise<void> {
  const creators = Object.values(demoCreators).map(({ email, name }) => ({
    email,
    displayName: name,
  }));
  await db
    .insert(users)
    .values([...Object.values(TEST_LOGINS), ...creators, ...demoViewers])
    .onConflictDoNothing();
}

export async function getUserId(db: Database, email: string): Promise<string> {
  const rows = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  return getOnlyRow(rows).id;
}

export function getCreatorId(db: Database, creatorKey: CreatorKey): Promise<string> {
  return getUserId(db, demoCreators[creatorKey].email);
}
