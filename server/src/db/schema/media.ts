import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { counterColumn, creationTimeColumn, imageColumn, timestampColumn } from './columns.ts';
import { episodeIdColumn } from './episodes.ts';

export interface Cue {
  startSec: number;
  endSec: number;
  text: string;
}

export const uploads = pgTable(
  'uploads',
  {
    episodeId: episodeIdColumn().primaryKey(),
    id: uuid().notNull().unique(),
    sizeBytes: integer().notNull(),
    offsetBytes: counterColumn(),
    chunkKeys: text().array().notNull().default([]),
    /** The time of the last chunk, or of the start when there is none. */
    updatedAt: creationTimeColumn(),
    attemptCount: counterColumn(),
    /** Renewed by the worker that is processing the upload. */
    heartbeatAt: timestampColumn(),
  },
  (table) => [
    check('uploads_offset', sql`${table.offsetBytes} between 0 and ${table.sizeBytes}`),
    index('uploads_heartbeat')
      .on(table.heartbeatAt)
      .where(sql`${table.heartbeatAt} is not null`),
  ],
);

/** Images that were uploaded and are not yet an avatar or a cover. */
export const unclaimedImages = pgTable('unclaimed_images', {
  key: text().primaryKey(),
  uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
  image: imageColumn().notNull(),
  createdAt: creationTimeColumn(),
});

export const subtitles = pgTable(
  'subtitles',
  {
    episodeId: episodeIdColumn(),
    language: text().notNull(),
    cues: jsonb().$type<Cue[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.episodeId, table.language] })],
);
