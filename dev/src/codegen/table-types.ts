import {
  createDatabase,
  createPool,
  type Database,
} from '@chef-hire/server/platform/database/connection';
import { migrateDatabase } from '@chef-hire/server/platform/database/migrate';
import { createLogger } from '@chef-hire/server/platform/logger';
import { sql } from 'kysely';
import { generate, getDialect } from 'kysely-codegen';

const TYPES_BY_DOMAIN: Record<string, string> = {
  allergen_list: 'Allergen[]',
  diet_list: 'Diet[]',
  meal_tag_list: 'MealTag[]',
  postal_address: 'PostalAddress',
  weekly_hours: 'JSONColumnType<WeeklyHours>',
};

interface DomainColumn {
  path: string;
  domainName: string;
  isNullable: boolean;
  hasDefault: boolean;
}

/** Gives each column of a SQL domain the matching type from core. */
async function getColumnOverrides(db: Database): Promise<Record<string, string>> {
  const { rows } = await sql<DomainColumn>`
    select table_name || '.' || column_name as path, domain_name,
      is_nullable = 'YES' as is_nullable, column_default is not null as has_default
    from information_schema.columns
    where table_schema = 'public' and domain_name is not null
  `.execute(db);

  const overrides: Record<string, string> = {};
  for (const column of rows) {
    const baseType = TYPES_BY_DOMAIN[column.domainName];
    if (!baseType) continue;
    const type = column.isNullable ? `${baseType} | null` : baseType;
    overrides[column.path] = column.hasDefault ? `Generated<${type}>` : type;
  }
  return overrides;
}

/** Migrates the database and returns the TypeScript source that describes its tables. */
export async function generateTableTypes(databaseUrl: string): Promise<string> {
  const db = createDatabase(createPool(databaseUrl, 2, createLogger('error')));
  try {
    await migrateDatabase(db);
    return await generate({
      db: db.withoutPlugins(),
      dialect: getDialect('postgres'),
      outFile: null,
      camelCase: true,
      includePattern: 'public.*',
      customImports: {
        Allergen: '@chef-hire/core/diet/vocabulary',
        Diet: '@chef-hire/core/diet/vocabulary',
        MealTag: '@chef-hire/core/diet/vocabulary',
        PostalAddress: '@chef-hire/core/places/address',
        WeeklyHours: '@chef-hire/core/hours/schemas',
        JSONColumnType: 'kysely',
      },
      overrides: { columns: await getColumnOverrides(db) },
      typeMapping: { date: 'string', int8: 'number', timestamptz: 'Date' },
    });
  } finally {
    await db.destroy();
  }
}
