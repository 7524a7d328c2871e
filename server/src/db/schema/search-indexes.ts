import { sql } from 'drizzle-orm';
import { index, type ExtraConfigColumn } from 'drizzle-orm/pg-core';

/** Indexes for substring matches, for prefix matches, and for queries too short to have a trigram. */
export function createSearchIndexes(tableName: string, searchText: ExtraConfigColumn) {
  return [
    index(`${tableName}_search`).using('gin', searchText.op('gin_trgm_ops')),
    index(`${tableName}_search_order`).on(sql`${searchText} collate "C"`),
    index(`${tableName}_search_characters`).using('gin', sql`string_to_array(${searchText}, null)`),
  ];
}
