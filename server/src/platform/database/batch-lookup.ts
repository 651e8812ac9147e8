import DataLoader from 'dataloader';
import { sql, type Expression, type ShallowDehydrateObject } from 'kysely';
import type { Database } from './connection';
import { precompileQuery, type Placeholders } from './precompile-query';

/** With several small batches, PostgreSQL works on one while the server answers another. */
const MAX_BATCH_SIZE = 8;

interface Lookup<Key, Row> {
  /** SQL types. A key that fails its cast would fail the whole batch, so validate keys first. */
  keyTypes: Record<keyof Key, string>;
  /** Selects at most one row. */
  selectRow: (db: Database, key: Placeholders<Key>) => Expression<Row>;
  /** The query names its own columns, which saves CamelCasePlugin from copying a large row. */
  isCamelCased?: boolean;
}

/** The row is read as JSON, so its timestamps are text. */
type FoundRow<Row> = ShallowDehydrateObject<Row> | null;

/** Returns a function whose calls in one turn of the event loop share a statement. Nothing is cached. */
export function batchLookup<Key extends object, Row>({
  keyTypes,
  selectRow,
  isCamelCased = false,
}: Lookup<Key, Row>): (db: Database, key: Key) => Promise<FoundRow<Row>> {
  const keyColumns = Object.fromEntries(
    Object.entries<string>(keyTypes).map(([name, type]) => [
      name,
      sql`(batch.key ->> ${sql.lit(name)})::${sql.raw(type)}`,
    ]),
  ) as Placeholders<Key>;

  const selectRows = precompileQuery(
    (db, { keysJson }: Placeholders<{ keysJson: string }>) => sql<{ row: FoundRow<Row> }>`
      select (select to_json(found) from (${selectRow(db, keyColumns)}) as found) as row
      from jsonb_array_elements(${keysJson}) with ordinality as batch (key, position)
      order by position
    `,
  );

  async function findRows(db: Database, keys: readonly Key[]): Promise<FoundRow<Row>[]> {
    const keysJson = JSON.stringify(keys);
    const results = await selectRows(isCamelCased ? db.withoutPlugins() : db, { keysJson });
    return results.map(({ row }) => row);
  }

  const loadersByDatabase = new WeakMap<Database, DataLoader<Key, FoundRow<Row>>>();

  function createLoader(db: Database): DataLoader<Key, FoundRow<Row>> {
    const loader = new DataLoader((keys: readonly Key[]) => findRows(db, keys), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    });
    loadersByDatabase.set(db, loader);
    return loader;
  }

  return (db, key) => (loadersByDatabase.get(db) ?? createLoader(db)).load(key);
}
