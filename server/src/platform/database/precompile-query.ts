import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './connection';

/** An expression for each value that a precompiled query is given when it runs. */
export type Placeholders<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

class Placeholder {
  constructor(readonly name: string) {}
}

const placeholders = new Proxy(
  {},
  { get: (_target, name: string) => sql.val(new Placeholder(name)) },
);

/**
 * Builds a query's SQL once instead of on every call. It is for the hot paths (sessions, search,
 * the orders list and checkout), where building a query takes longer than running it.
 */
export function precompileQuery<Values, Row>(
  buildQuery: (
    db: Database,
    values: Placeholders<Values>,
  ) => { compile(db: Database): CompiledQuery<Row> },
): (db: Database, values: Values) => Promise<Row[]> {
  let compiledQuery: CompiledQuery<Row> | undefined;

  return async (db, values) => {
    compiledQuery ??= buildQuery(db, placeholders as Placeholders<Values>).compile(db);
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows;
  };
}
