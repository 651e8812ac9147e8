import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './connection';

/** An expression for each value that a precompiled query is given when it runs. */
export type Placeholders<Values> = {
  [Name in keyof Values]: RawBuilder<Exclude<Values[Name], undefined>>;
};

interface QueryBuilder<Row> {
  compile(db: Database): CompiledQuery<Row>;
}

class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * Builds a query's SQL once for each set of value names, instead of on every call. It is for the hot
 * paths (sessions, search, menus, orders and their moves), where building a query takes longer than
 * running it. A value of `undefined` is sent as null.
 */
export function precompileQuery<Values extends object, Row>(
  buildQuery: (db: Database, values: Placeholders<Values>) => QueryBuilder<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const queriesByNames = new Map<string, CompiledQuery<Row>>();

  function compileQuery(db: Database, names: string[]): CompiledQuery<Row> {
    const placeholders = Object.fromEntries(
      names.map((name) => [name, sql.val(new Placeholder(name))]),
    );
    const query = buildQuery(db, placeholders as Placeholders<Values>).compile(db);
    queriesByNames.set(names.join(), query);
    return query;
  }

  return async (db, values) => {
    const names = Object.keys(values);
    const compiled = queriesByNames.get(names.join()) ?? compileQuery(db, names);
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { query, queryId } = compiled;
    const { rows } = await db.executeQuery<Row>({ query, queryId, sql: compiled.sql, parameters });
    return rows;
  };
}
