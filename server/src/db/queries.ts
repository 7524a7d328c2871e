import { hash } from 'node:crypto';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { DRIZZLE_OPTIONS, type Database, type Queryable } from './client.ts';

const dialect = new PgDialect(DRIZZLE_OPTIONS);

/** A user id in a condition: null when signed out, a placeholder in a prepared query. */
export type ViewerId = string | null | SQLWrapper;

// PostgreSQL plans a prepared query again on every call whose values promise a cheaper plan, such as
// a null or a short array. Planning costs more than these queries, so a subquery hides the values.
export const viewerIdParameter = sql`(select ${sql.placeholder('viewerId')}::uuid)`;
export const idsParameter = sql`(select ${sql.placeholder('ids')}::uuid[])::uuid[]`;

/** Builds a prepared query once per database, because building costs more than running it. */
export function cachePreparedQuery<Query>(prepareQuery: (db: Database) => Query) {
  const queries = new WeakMap<Database, Query>();
  return (db: Database): Query => {
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}

/** Like `db.execute`, but each connection keeps the plan. `statement` must have few distinct texts. */
export function executePrepared<Row extends object>(db: Queryable, statement: SQL) {
  const { sql: text, params: values } = dialect.sqlToQuery(statement);
  return db.$client.query<Row>({ name: hash('sha1', text), text, values });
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
