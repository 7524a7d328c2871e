import { index, integer, jsonb, pgTable, real, uuid } from 'drizzle-orm/pg-core';
import type { FeatureVector } from '../../modules/recommendations/features.ts';
import { userIdColumn, users } from './accounts.ts';
import { creationTimeColumn } from './columns.ts';

export type TagWeights = Record<string, number>;

export const preferences = pgTable('preferences', {
  userId: userIdColumn().primaryKey(),
  tagWeights: jsonb().$type<TagWeights>().notNull(),
  updatedAt: creationTimeColumn(),
});

export const feedRankings = pgTable(
  'feed_rankings',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null while every page was ranked for a signed-out viewer. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** The episode ids of each page. Pages are appended and never changed. */
    pages: jsonb().$type<string[][]>().notNull(),
    updatedAt: creationTimeColumn(),
  },
  (table) => [index('feed_rankings_user').on(table.userId)],
);

/** Each training run replaces all rows. A foreign key would make it lock every series. */
export const seriesStatistics = pgTable('series_statistics', {
  seriesId: uuid().primaryKey(),
  trendingCount: integer().notNull(),
  /** The series with the highest co-watch similarity, in descending order. */
  neighborIds: uuid().array().notNull(),
  /** Parallel to neighborIds. */
  similarities: real().array().notNull(),
});

/** Holds the latest model only. */
export const rerankerModels = pgTable('reranker_models', {
  trainedAt: creationTimeColumn().primaryKey(),
  coefficients: jsonb().$type<FeatureVector>().notNull(),
});
