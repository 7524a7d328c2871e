import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LIMITS } from '../../limits.ts';
import { checkLength, counterColumn, creationTimeColumn, timestampColumn } from './columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    displayName: text(),
    isCreator: boolean().notNull().default(false),
    isModerator: boolean().notNull().default(false),
    createdAt: creationTimeColumn(),
  },
  (table) => [checkLength('users_display_name_length', table.displayName, LIMITS.name)],
);

/** A column whose row is deleted with the user. */
export const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHmac: text().notNull(),
  attemptCount: counterColumn(),
  expiresAt: timestampColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userIdColumn(),
    lastUsedAt: creationTimeColumn(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
