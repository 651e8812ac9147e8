import { sql } from 'kysely';
import type { TestServer } from '../../support/test-server';

/** Returns one line for each row of every table, the job queue's included, except the bundled places. */
export async function dumpDatabase({ db }: TestServer) {
  const { rows: tables } = await sql<{ name: string }>`
    select schemaname || '.' || relname as name from pg_stat_user_tables
    where relname not in ('places', 'regions')
  `.execute(db);
  const selects = tables.map(
    ({ name }) =>
      sql`select ${sql.lit(name)} || ' ' || to_json(record) as line from ${sql.table(name)} as record`,
  );
  const { rows } = await sql<{ line: string }>`${sql.join(selects, sql` union all `)}`.execute(db);
  return rows.map((row) => row.line);
}
