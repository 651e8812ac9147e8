import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';

/** Bounds the memory that statements with a variable number of parameters could take in PostgreSQL. */
const MAX_STATEMENT_COUNT = 1000;
const MAX_PARAMETER_COUNT = 100;

/** Names each distinct statement, so that PostgreSQL parses and plans it once for each connection. */
export function enablePreparedStatements(pool: Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return undefined;
    if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      const runQuery = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ name: getStatementName(text, values.length), text, values });
      return {
        // The cast drops the cursor overload, which only streaming queries use.
        query: runQuery as PostgresPoolClient['query'],
        release: client.release.bind(client),
      };
    },
    end: () => pool.end(),
  };
}
