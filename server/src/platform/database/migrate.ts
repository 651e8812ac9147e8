import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import { createClient, type Database } from './connection';

const MIGRATIONS_DIRECTORY = new URL('../../../migrations/', import.meta.url);

async function loadMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    migrations[basename(fileName, '.sql')] = {
      async up(db) {
        await sql.raw(await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: loadMigrations } });
  const { error, results } = await migrator.migrateToLatest();
  if (error) {
    const failedName =
      results?.find((result) => result.status === 'Error')?.migrationName ?? 'setup';
    throw new Error(`Migration ${failedName} failed`, { cause: error });
  }
}

/** Serializes `initialize` across the servers that start against one database. */
export async function runWithStartupLock(
  databaseUrl: string,
  initialize: () => Promise<void>,
): Promise<void> {
  const client = createClient(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('chef_hire_startup'))");
    await initialize();
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}
