import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { LIMITS } from '../../limits.ts';
import { userIdColumn, users } from './accounts.ts';
import { checkLength, creationTimeColumn } from './columns.ts';
import { profileType } from './profiles.ts';

export const reportReason = pgEnum('report_reason', [
  'sexual',
  'violence',
  'hate',
  'copyright',
  'not_anime',
  'spam',
  'other',
]);
export const moderationAction = pgEnum('moderation_action', ['restore', 'remove']);

// Decisions and reports outlive their episode, so episodeId is not a foreign key.
export const moderationDecisions = pgTable('moderation_decisions', {
  id: uuid().primaryKey().defaultRandom(),
  episodeId: uuid().notNull(),
  moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
  action: moderationAction().notNull(),
  createdAt: creationTimeColumn(),
});

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    episodeId: uuid().notNull(),
    /** A user id, an HMAC of a signed-out reporter's IP address, or `id` after account deletion. */
    reporterKey: text().notNull(),
    reason: reportReason().notNull(),
    note: text().notNull().default(''),
    episodeTitle: text().notNull(),
    seriesTitle: text().notNull(),
    ownerName: text().notNull(),
    /** Null while the report is open. */
    decisionId: uuid().references(() => moderationDecisions.id),
    createdAt: creationTimeColumn(),
  },
  (table) => [
    unique('reports_once_per_reporter').on(table.episodeId, table.reporterKey),
    checkLength('reports_note_length', table.note, LIMITS.reportNote),
    index('reports_open')
      .on(table.episodeId, table.createdAt)
      .where(sql`${table.decisionId} is null`),
    index('reports_reporter').on(table.reporterKey),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    userId: userIdColumn(),
    targetType: profileType().notNull(),
    targetId: uuid().notNull(),
    createdAt: creationTimeColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.targetId] }),
    index('blocks_target').on(table.targetId),
  ],
);
