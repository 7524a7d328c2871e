import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LIMITS } from '../../limits.ts';
import {
  checkLength,
  checkRange,
  counterColumn,
  creationTimeColumn,
  imageColumn,
  timestampColumn,
} from './columns.ts';
import { creatorProfiles, productions, profileType } from './profiles.ts';
import { createSearchIndexes } from './search-indexes.ts';

export const seriesStatus = pgEnum('series_status', ['draft', 'published']);
export const creditRole = pgEnum('credit_role', [
  'original',
  'direction',
  'animation',
  'music',
  'voice',
  'other',
]);

export const series = pgTable(
  'series',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    synopsis: text().notNull().default(''),
    tags: text().array().notNull(),
    searchText: text().notNull(),
    searchTags: text().array().notNull(),
    cover: imageColumn(),
    ownerType: profileType().notNull(),
    ownerId: uuid().notNull(),
    // These two give the polymorphic ownerId its foreign keys.
    ownerCreatorId: uuid()
      .generatedAlwaysAs(sql`case when owner_type = 'creator' then owner_id end`)
      .references(() => creatorProfiles.userId),
    ownerProductionId: uuid()
      .generatedAlwaysAs(sql`case when owner_type = 'production' then owner_id end`)
      .references(() => productions.id),
    favoriteCount: counterColumn(),
    followerCount: counterColumn(),
    createdAt: creationTimeColumn(),

    // The remaining columns are derived from the episodes by refreshSeriesTotals.
    status: seriesStatus().notNull().default('draft'),
    episodeCount: counterColumn(),
    totalDurationSec: counterColumn(),
    likeCount: counterColumn(),
    /** At least the likeCount of each public episode. An unlike does not lower it. */
    maxEpisodeLikeCount: counterColumn(),
    latestPublishedAt: timestampColumn(),
    firstPoster: imageColumn(),
  },
  (table) => [
    checkLength('series_title_length', table.title, LIMITS.title),
    checkLength('series_synopsis_length', table.synopsis, LIMITS.synopsis),
    checkRange('series_tag_count', sql`cardinality(${table.tags})`, LIMITS.tagCount),
    check(
      'series_counts',
      sql`least(${table.favoriteCount}, ${table.followerCount}, ${table.likeCount}) >= 0`,
    ),
    check('series_draft_is_empty', sql`${table.status} = 'published' or ${table.episodeCount} = 0`),
    index('series_owner').on(table.ownerId, table.createdAt),
    // Deleting a creator or a production checks these foreign keys.
    index('series_owner_creator').on(table.ownerCreatorId),
    index('series_owner_production').on(table.ownerProductionId),
    index('series_newest').on(table.latestPublishedAt, table.id),
    ...createSearchIndexes('series', table.searchText),
    index('series_search_tags').using('gin', table.searchTags),
  ],
);

export const credits = pgTable(
  'credits',
  {
    id: uuid().primaryKey().defaultRandom(),
    seriesId: uuid()
      .notNull()
      .references(() => series.id, { onDelete: 'cascade' }),
    role: creditRole().notNull(),
    creatorId: uuid().references(() => creatorProfiles.userId, { onDelete: 'cascade' }),
    freeName: text(),
    sortIndex: integer().notNull(),
  },
  (table) => [
    check('credits_one_person', sql`num_nonnulls(${table.creatorId}, ${table.freeName}) = 1`),
    checkLength('credits_free_name_length', table.freeName, LIMITS.creditName),
    index('credits_series').on(table.seriesId),
    index('credits_creator').on(table.creatorId),
  ],
);
