import { once } from 'node:events';
import { createServer } from 'node:net';
import { SettingsError } from '@chef-hire/server/platform/settings';
import pg from 'pg';
import { createDatabaseIfMissing } from './databases';

const EXAMPLE_URL = 'postgres://USER:PASSWORD@localhost:5432/chefhire_dev';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const INVALID_AUTHORIZATION_CLASS = '28';

/** Its message is one sentence that says what to do. */
class SetupError extends Error {}

export function isSetupError(error: unknown): error is Error {
  return error instanceof SetupError || error instanceof SettingsError;
}

function describeDatabaseError(error: unknown, databaseUrl: string): string {
  if (!URL.canParse(databaseUrl)) {
    return `DATABASE_URL is not a valid address, so write it like ${EXAMPLE_URL} with any special characters percent-encoded.`;
  }

  const { host, pathname } = new URL(databaseUrl);
  const code = error instanceof pg.DatabaseError ? error.code : undefined;
  if (code === INSUFFICIENT_PRIVILEGE_CODE) {
    return `Your PostgreSQL user may not create or open the database ${pathname.slice(1)}, so grant it CREATEDB or set DATABASE_URL to a database that it owns.`;
  }
  // pg reports a missing password itself, without a code.
  if (code?.startsWith(INVALID_AUTHORIZATION_CLASS) || String(error).includes('password')) {
    return `PostgreSQL at ${host} refused the user or password, so set DATABASE_URL to working ones, like ${EXAMPLE_URL}.`;
  }
  if (code) {
    return `PostgreSQL at ${host} answered "${String(error)}", so fix that or set DATABASE_URL to another server.`;
  }
  return `No PostgreSQL server answers at ${host}, so start one or set DATABASE_URL to its address, like ${EXAMPLE_URL}.`;
}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new SetupError(describeDatabaseError(error, databaseUrl));
  }
}

export async function assertPortFree(host: string, port: number): Promise<void> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch {
    throw new SetupError(
      `Port ${port} is in use or not allowed, so stop the program that has it or set PORT to another number.`,
    );
  }
  await once(probe.close(), 'close');
}
