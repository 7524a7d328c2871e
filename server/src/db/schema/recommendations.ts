import { jsonb, pgTable } from 'drizzle-orm/pg-core';
import { userIdColumn } from './accounts.ts';
import { creationTimeColumn } from './columns.ts';

export const preferences = pgTable('preferences', {
  userId: userIdColumn().primaryKey(),
  tagWeights: jsonb().$type<Record<string, number>>().notNull(),
  updatedAt: creationTimeColumn(),
});
