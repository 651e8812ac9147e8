import {
  sql,
  type AliasedRawBuilder,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type StringReference,
} from 'kysely';
import type { DB } from '../../platform/database/tables.gen';

// These build the personal data download as nested SQL records, which one call of `to_json` converts.
// As elsewhere in the API, keys are in camel case and instants in UTC.

/** An expression for each JSON key. */
type Fields = Record<string, Expression<unknown>>;

const INSTANT_KEY_PATTERN = /(^at|At|Until)$/;

function selectField(key: string, value: Expression<unknown>): AliasedRawBuilder<unknown, string> {
  const formattedValue = INSTANT_KEY_PATTERN.test(key)
    ? sql`to_char(${value} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${value}`;
  // CamelCasePlugin would convert an ordinary alias to snake case.
  return formattedValue.as(sql.raw(`"${key}"`));
}

function selectFields(
  columns: readonly string[],
  fields: Fields,
): AliasedRawBuilder<unknown, string>[] {
  return [
    ...columns.map((column) => selectField(column.replace(/^\w+\./, ''), sql.ref(column))),
    ...Object.entries(fields).map(([key, value]) => selectField(key, value)),
  ];
}

export function exportObject(fields: Fields): RawBuilder<unknown> {
  return sql`(select item from (select ${sql.join(selectFields([], fields))}) as item)`;
}

/** An object, or null if `query` finds no row. A column's key is its name without the table. */
export function exportRow<Table extends keyof DB>(
  query: SelectQueryBuilder<DB, Table, object>,
  columns: readonly StringReference<DB, NoInfer<Table>>[],
  fields: Fields = {},
): RawBuilder<unknown> {
  return sql`(select item from ${query.select(selectFields(columns, fields))} as item)`;
}

/** An array with an object for each row, as `exportRow` builds it. */
export function exportRows<Table extends keyof DB>(
  query: SelectQueryBuilder<DB, Table, object>,
  columns: readonly StringReference<DB, NoInfer<Table>>[],
  fields: Fields = {},
): RawBuilder<unknown> {
  return sql`array(select item from ${query.select(selectFields(columns, fields))} as item)`;
}
