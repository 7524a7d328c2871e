import type { Placeholder } from 'drizzle-orm';
import type { Database } from './client.ts';

/** A user id in a condition: null when signed out, a placeholder in a prepared query. */
export type ViewerId = string | null | Placeholder;

/** Builds a prepared query once per database, because building costs more than running it. */
export function cachePreparedQuery<Query>(prepareQuery: (db: Database) => Query) {
  const queries = new WeakMap<Database, Query>();
  return (db: Database): Query => {
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}

/** The row of a statement that always returns exactly one, such as INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, got ${rows.length}`);
  return row;
}

/** Orders `rows` like `ids`, and omits ids that have no row. */
export function orderByIds<Row extends { id: string }>(rows: Row[], ids: string[]): Row[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}
