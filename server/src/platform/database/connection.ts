import { userInfo } from 'node:os';
import { SECOND_MS } from '@chef-hire/core/common/durations';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { enablePreparedStatements } from './prepared-statements';
import type { DB } from './tables.gen';

/** The pool or an open transaction. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;

type SessionSettings = Record<string, string>;

const DEFAULT_SESSION_SETTINGS: SessionSettings = {
  // Frees the locks of a server that drops off the network in the middle of a transaction.
  idle_in_transaction_session_timeout: '30s',
  // Compiling takes longer than running even the largest statement here.
  jit: 'off',
};

// pg reads USER, which containers and service managers often leave unset.
pg.defaults.user ??= userInfo().username;
// A calendar date stays `YYYY-MM-DD` instead of becoming midnight in the server's zone.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
// Counts and sums of minor units stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createClient(databaseUrl: string): pg.Client {
  return new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
}

/** A query is used because connection poolers refuse most start-up parameters. */
async function applySettings(client: pg.ClientBase, settings: SessionSettings): Promise<void> {
  await client.query('select set_config(key, value, false) from json_each_text($1)', [settings]);
}

export function createPool(
  databaseUrl: string,
  maxSize: number,
  logger: Logger,
  sessionSettings: SessionSettings = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // An idle connection is kept, because it holds the prepared statements.
    idleTimeoutMillis: 0,
    keepAlive: true,
    // Runs once for each connection, before its first query.
    verify(client, done) {
      applySettings(client, { ...DEFAULT_SESSION_SETTINGS, ...sessionSettings }).then(
        () => done(),
        done,
      );
    },
  });
  // Without a listener, a dropped connection would end the process.
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}
