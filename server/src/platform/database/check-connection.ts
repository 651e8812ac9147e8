import pg from 'pg';
import { createClient } from './connection';

const EXAMPLE_URL = 'postgres://USER:PASSWORD@localhost:5432/DATABASE';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const INVALID_AUTHORIZATION_CLASS = '28';

/** Throws the driver's error unless the database accepts a connection. */
export async function checkConnection(databaseUrl: string): Promise<void> {
  const client = createClient(databaseUrl);
  try {
    await client.connect();
  } finally {
    await client.end();
  }
}

/** Returns one sentence that says what to do. It never quotes the password. */
export function describeConnectionError(error: unknown, databaseUrl: string): string {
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
