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
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * SECOND_MS;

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

export function createPool(
  databaseUrl: string,
  maxSize: number,
  logger: Logger,
  sessionOptions?: string,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxSize,
    options: sessionOptions,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // An idle connection is kept, because it holds the prepared statements.
    idleTimeoutMillis: 0,
    // Frees the locks of a server that drops off the network in the middle of a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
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
