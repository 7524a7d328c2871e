import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { userIdColumn } from './accounts.ts';
import { creationTimeColumn } from './columns.ts';

export const notificationKind = pgEnum('notification_kind', ['new_episode', 'invite']);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    kind: notificationKind().notNull(),
    /** An episode id for `new_episode`, a production id for `invite`. */
    refId: uuid().notNull(),
    read: boolean().notNull().default(false),
    createdAt: creationTimeColumn(),
  },
  (table) => [
    unique('notifications_once_per_user').on(table.refId, table.userId),
    index('notifications_user_newest').on(table.userId, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`not ${table.read}`),
  ],
);
