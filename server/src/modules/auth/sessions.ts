import { createHash, randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/client.ts';
import { cachePreparedQuery } from '../../db/queries.ts';
import { sessions, users } from '../../db/schema/index.ts';
import { DAY_MS, getPastDate, HOUR_MS } from '../../time.ts';
import type { User } from '../users/schemas.ts';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** lastUsedAt is written at most this often, so that reads do not become writes. */
const LAST_USE_RESOLUTION_MS = HOUR_MS;
const TOKEN_BYTES = 32;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function createSession(db: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId });
  return token;
}

const getSessionQuery = cachePreparedQuery((db) =>
  db
    .select({ user: users, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

export async function findSessionUser(db: Database, token: string): Promise<User | undefined> {
  const tokenHash = hashToken(token);
  const [session] = await getSessionQuery(db).execute({ tokenHash });
  if (!session || session.lastUsedAt < getPastDate(SESSION_IDLE_TIMEOUT_MS)) return undefined;

  if (session.lastUsedAt < getPastDate(LAST_USE_RESOLUTION_MS)) {
    await db
      .update(sessions)
      .set({ lastUsedAt: new Date() })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return session.user;
}

export async function revokeSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
