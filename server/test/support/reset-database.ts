/** Deletes all rows and jobs. On tables this small, DELETE is much faster than TRUNCATE. */
export async function resetDatabase(db) {
  const { rows } = await db.$client.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  // Foreign keys are checked at the end of the statement, so the order of tables is irrelevant.
  const deletions = rows.map(
    ({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`,
  );
  await db.$client.query(`with ${deletions.join(', ')} delete from pgboss.job`);
}
