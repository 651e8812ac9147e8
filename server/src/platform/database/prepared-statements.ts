import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Bounds the memory that statements with a variable number of parameters could take in PostgreSQL. */
const MAX_STATEMENT_COUNT = 1000;
const MAX_PARAMETER_COUNT = 100;

/** PostgreSQL's answer to a prepared `select *` after a migration has changed the table. */
const CHANGED_RESULT_TYPE_CODE = '0A000';

/** Names each distinct statement, so that PostgreSQL parses and plans it once for each connection. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const statementsByText = new Map<string, pg.QueryConfig>();
  const wrappersByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  let issuedNameCount = 0;

  function getStatement(text: string, parameterCount: number): pg.QueryConfig | string {
    if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return text;
    if (!statementsByText.has(text) && statementsByText.size < MAX_STATEMENT_COUNT) {
      // The properties are inherited, because pg copies own ones slowly on every call.
      const statement = { name: `statement_${issuedNameCount++}`, text };
      statementsByText.set(text, Object.create(statement) as pg.QueryConfig);
    }
    return statementsByText.get(text) ?? text;
  }

  async function runQuery(
    client: pg.PoolClient,
    text: string,
    values: unknown[],
  ): Promise<unknown> {
    try {
      return await client.query(getStatement(text, values.length), values);
    } catch (error) {
      if (error instanceof pg.DatabaseError && error.code === CHANGED_RESULT_TYPE_CODE) {
        statementsByText.clear();
      }
      throw error;
    }
  }

  function wrapClient(client: pg.PoolClient): PostgresPoolClient {
    const wrapper: PostgresPoolClient = {
      // The cast drops the cursor overload, which only streaming queries use.
      query: runQuery.bind(null, client) as PostgresPoolClient['query'],
      release: (shouldDestroy?: boolean | Error) => client.release(shouldDestroy),
    };
    wrappersByClient.set(client, wrapper);
    return wrapper;
  }

  return {
    async connect() {
      const client = await pool.connect();
      return wrappersByClient.get(client) ?? wrapClient(client);
    },
    end: () => pool.end(),
  };
}
