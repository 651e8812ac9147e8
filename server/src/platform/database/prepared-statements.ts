import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Bounds the memory that statements with a variable number of parameters could take in PostgreSQL. */
const MAX_STATEMENT_COUNT = 1000;
const MAX_PARAMETER_COUNT = 100;

/** PostgreSQL's answer to a prepared `select *` after a migration has changed the table. */
const CHANGED_RESULT_TYPE_CODE = '0A000';

/** Names each distinct statement, so that PostgreSQL parses and plans it once for each connection. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();
  const wrappersByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  let issuedNameCount = 0;

  function getStatementName(text: string, parameterCount: number): string | undefined {
    if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return undefined;
    if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) {
      namesByText.set(text, `statement_${issuedNameCount++}`);
    }
    return namesByText.get(text);
  }

  async function runQuery(
    client: pg.PoolClient,
    text: string,
    values: unknown[],
  ): Promise<unknown> {
    const name = getStatementName(text, values.length);
    try {
      return await client.query(name ? { name, text } : text, values);
    } catch (error) {
      if (error instanceof pg.DatabaseError && error.code === CHANGED_RESULT_TYPE_CODE) {
        namesByText.clear();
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
