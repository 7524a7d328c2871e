import { sql, type SQLWrapper } from 'drizzle-orm';
import { check, integer, jsonb, timestamp } from 'drizzle-orm/pg-core';
import type { Range } from '../../limits.ts';

export interface StoredImage {
  key: string;
  thumbnailKey: string;
  blurhash: string;
}

/** Millisecond precision, so that a value round-trips through `Date` and through cursors. */
export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const creationTimeColumn = () => timestampColumn().notNull().defaultNow();

export const counterColumn = () => integer().notNull().default(0);

export const imageColumn = () => jsonb().$type<StoredImage>();

export function checkRange(name: string, value: SQLWrapper, { min, max }: Range) {
  return check(name, sql`${value} between ${sql.raw(`${min} and ${max}`)}`);
}

export function checkLength(name: string, column: SQLWrapper, range: Range) {
  return checkRange(name, sql`char_length(${column})`, range);
}
