import { randomBytes } from 'node:crypto';
import { checkConnection } from '@chef-hire/server/platform/database/check-connection';
import { createClient } from '@chef-hire/server/platform/database/connection';
import pg from 'pg';

const UNDEFINED_DATABASE_CODE = '3D000';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/chefhire_dev';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = createClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await checkConnection(databaseUrl);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNDEFINED_DATABASE_CODE) throw error;
    await runMaintenanceStatement(
      databaseUrl,
      `create database ${getQuotedDatabaseName(databaseUrl)}`,
    );
  }
}

/** Creates a database with a random name on the server of `DATABASE_URL`, and returns its address. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    DEV_DATABASE_URL,
    `chefhire_tmp_${randomBytes(6).toString('hex')}`,
  );
  const templateClause = templateUrl ? `template ${getQuotedDatabaseName(templateUrl)}` : '';
  await runMaintenanceStatement(
    databaseUrl,
    `create database ${getQuotedDatabaseName(databaseUrl)} ${templateClause}`,
  );
  return databaseUrl;
}

/** `drop database with (force)` fails for a role that is no superuser whenever autovacuum is at work. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
    where usename = current_user and datname = ${pg.escapeLiteral(getDatabaseName(databaseUrl))}`,
  );
  await runMaintenanceStatement(
    databaseUrl,
    `drop database if exists ${getQuotedDatabaseName(databaseUrl)}`,
  );
}
