import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { userIdColumn } from './accounts.ts';
import { creationTimeColumn } from './columns.ts';

export const targetType = pgEnum('target_type', ['episode', 'series', 'creator', 'production']);

const createReactionColumns = () => ({
  userId: userIdColumn(),
  targetType: targetType().notNull(),
  targetId: uuid().notNull(),
  /** The tags whose weights this reaction raised, so that undoing it lowers the same ones. */
  appliedTags: text().array().notNull().default([]),
  createdAt: creationTimeColumn(),
});

type ReactionColumns = Record<keyof ReturnType<typeof createReactionColumns>, ExtraConfigColumn>;

const createReactionConstraints = (tableName: string, table: ReactionColumns) => [
  primaryKey({ columns: [table.userId, table.targetId] }),
  index(`${tableName}_user_newest`).on(table.userId, table.createdAt, table.targetId),
  index(`${tableName}_target`).on(table.targetId, table.createdAt),
];

export const likes = pgTable(
  'likes',
  {
    ...createReactionColumns(),
    /** True while the like counts toward the recentLikeCount of an episode. */
    isRecent: boolean().notNull().default(true),
  },
  (table) => [
    ...createReactionConstraints('likes', table),
    check('likes_target_type', sql`${table.targetType} <> 'series'`),
    index('likes_recent')
      .on(table.createdAt)
      .where(sql`${table.isRecent}`),
  ],
);

export const favorites = pgTable('favorites', createReactionColumns(), (table) => [
  ...createReactionConstraints('favorites', table),
  check('favorites_target_type', sql`${table.targetType} <> 'episode'`),
]);

export const follows = pgTable('follows', createReactionColumns(), (table) => [
  ...createReactionConstraints('follows', table),
  check('follows_target_type', sql`${table.targetType} <> 'episode'`),
]);
