import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const SQLSTATE = {
  invalidParameter: '22023',
  foreignKeyViolation: '23503',
  diskFull: '53100',
};

const SOCKET_ERROR_CODES: unknown[] = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
/** node-postgres gives these errors no code. */
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

export function isConnectionError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  // PostgreSQL refuses and terminates connections with this severity.
  if (cause instanceof pg.DatabaseError) return cause.severity === 'FATAL';
  return 'code' in cause
    ? SOCKET_ERROR_CODES.includes(cause.code)
    : CONNECTION_ERROR_MESSAGE_PATTERN.test(cause.message);
}
