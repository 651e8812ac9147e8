import type { ShallowDehydrateObject } from 'kysely';

type DateKey<Row> = { [Key in keyof Row]: Row[Key] extends Date | null ? Key : never }[keyof Row];

/**
 * Restores, in place, the timestamps of a row that was read as one JSON column. Hot paths read wide rows that
 * way, because the driver spends more time on each column than on parsing.
 */
export function reviveDates<Row extends object>(
  json: ShallowDehydrateObject<Row>,
  dateKeys: Record<DateKey<Row>, true>,
): Row {
  const row: Record<string, unknown> = json;
  for (const key of Object.keys(dateKeys)) {
    if (typeof row[key] === 'string') row[key] = new Date(row[key]);
  }
  return row as Row;
}
