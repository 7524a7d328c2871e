import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { LIMITS } from '../../limits.ts';
import { userIdColumn } from './accounts.ts';
import {
  checkLength,
  counterColumn,
  creationTimeColumn,
  imageColumn,
  timestampColumn,
} from './columns.ts';
import { createSearchIndexes } from './search-indexes.ts';

export const profileType = pgEnum('profile_type', ['creator', 'production']);
export const membershipStatus = pgEnum('membership_status', ['invited', 'requested', 'active']);

const createProfileColumns = () => ({
  name: text().notNull(),
  normalizedName: text().notNull(),
  searchText: text().notNull(),
  bio: text().notNull().default(''),
  avatar: imageColumn(),
  followerCount: counterColumn(),
  likeCount: counterColumn(),
  favoriteCount: counterColumn(),
  createdAt: creationTimeColumn(),
});

type ProfileColumns = Record<keyof ReturnType<typeof createProfileColumns>, ExtraConfigColumn>;

const createProfileConstraints = (tableName: string, table: ProfileColumns) => [
  unique(`${tableName}_name_unique`).on(table.normalizedName),
  checkLength(`${tableName}_name_length`, table.name, LIMITS.name),
  checkLength(`${tableName}_bio_length`, table.bio, LIMITS.bio),
  check(
    `${tableName}_counts`,
    sql`least(${table.followerCount}, ${table.likeCount}, ${table.favoriteCount}) >= 0`,
  ),
  ...createSearchIndexes(tableName, table.searchText),
];

export const creatorProfiles = pgTable(
  'creator_profiles',
  { userId: userIdColumn().primaryKey(), ...createProfileColumns() },
  (table) => createProfileConstraints('creator_profiles', table),
);

export const productions = pgTable(
  'productions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => creatorProfiles.userId),
    ...createProfileColumns(),
  },
  (table) => [
    ...createProfileConstraints('productions', table),
    index('productions_owner').on(table.ownerId),
  ],
);

export const productionMembers = pgTable(
  'production_members',
  {
    productionId: uuid()
      .notNull()
      .references(() => productions.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => creatorProfiles.userId, { onDelete: 'cascade' }),
    status: membershipStatus().notNull(),
    joinedAt: timestampColumn(),
    createdAt: creationTimeColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.productionId, table.userId] }),
    index('production_members_user').on(table.userId),
    check(
      'production_members_joined_at',
      sql`(${table.status} = 'active') = (${table.joinedAt} is not null)`,
    ),
  ],
);
