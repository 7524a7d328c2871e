import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { LIMITS } from '../../limits.ts';
import type { FailureReason } from '../../modules/uploads/failure-reason-schema.ts';
import {
  checkLength,
  checkRange,
  counterColumn,
  creationTimeColumn,
  imageColumn,
  timestampColumn,
} from './columns.ts';
import { series } from './series.ts';

export const episodeStatus = pgEnum('episode_status', [
  'uploading',
  'processing',
  'ready',
  'failed',
  'published',
]);
export const episodeVisibility = pgEnum('episode_visibility', ['public', 'private']);
export const moderationState = pgEnum('moderation_state', ['visible', 'hidden', 'removed']);

export const episodes = pgTable(
  'episodes',
  {
    id: uuid().primaryKey().defaultRandom(),
    seriesId: uuid()
      .notNull()
      .references(() => series.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    title: text().notNull(),
    status: episodeStatus().notNull().default('uploading'),
    visibility: episodeVisibility().notNull().default('public'),
    moderationState: moderationState().notNull().default('visible'),
    /** Whether everyone may see the episode. Lists and counts filter by this column alone. */
    isPublic: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`status = 'published' and visibility = 'public' and moderation_state = 'visible'`,
      ),
    failureReason: jsonb().$type<FailureReason>(),
    videoKey: text(),
    dataSaverVideoKey: text(),
    poster: imageColumn(),
    width: integer(),
    height: integer(),
    durationSec: integer(),
    likeCount: counterColumn(),
    /** The number of this episode's likes whose `isRecent` is true. */
    recentLikeCount: counterColumn(),
    scheduledAt: timestampColumn(),
    publishedAt: timestampColumn(),
    createdAt: creationTimeColumn(),
  },
  (table) => [
    unique('episodes_number_unique').on(table.seriesId, table.number),
    checkRange('episodes_number_range', table.number, LIMITS.episodeNumber),
    checkLength('episodes_title_length', table.title, LIMITS.title),
    check('episodes_counts', sql`${table.recentLikeCount} between 0 and ${table.likeCount}`),
    check(
      'episodes_failed_has_reason',
      sql`(${table.status} = 'failed') = (${table.failureReason} is not null)`,
    ),
    check(
      'episodes_playable_has_video',
      sql`${table.status} not in ('ready', 'published') or num_nulls(${table.videoKey}, ${table.poster}, ${table.width}, ${table.height}, ${table.durationSec}) = 0`,
    ),
    check(
      'episodes_public_has_date',
      sql`not ${table.isPublic} or ${table.publishedAt} is not null`,
    ),
    index('episodes_series_newest')
      .on(table.seriesId, table.publishedAt, table.id)
      .where(sql`${table.isPublic}`),
    index('episodes_recent_likes')
      .on(table.recentLikeCount, table.publishedAt, table.id)
      .where(sql`${table.isPublic}`),
    index('episodes_uploading')
      .on(table.createdAt)
      .where(sql`${table.status} = 'uploading'`),
    index('episodes_scheduled')
      .on(table.scheduledAt)
      .where(sql`${table.scheduledAt} is not null`),
  ],
);

/** A column whose row is deleted with the episode. */
export const episodeIdColumn = () =>
  uuid()
    .notNull()
    .references(() => episodes.id, { onDelete: 'cascade' });
