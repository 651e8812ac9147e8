import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { formatDecimalAmount } from '@chef-hire/core/money/parse-money';
import { stringify, type Options } from 'csv-stringify/sync';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Chef } from '../chefs';

const HEADERS_BY_COLUMN = {
  date: 'Date',
  kind: 'Type',
  reference: 'Reference',
  meals: 'Meals',
  sales: 'Sales',
  delivery_fee: 'Delivery fee',
  tip: 'Tip',
  refund: 'Refunded',
  earned: 'Earned',
  paid: 'Paid out',
  currency: 'Currency',
};

/** The meals of a `ledger_entries` row. Null unless it is an order. */
export const ENTRY_MEALS = sql`case when kind = 'order' then (select description from engagements where id = source_id) end`;

/** A batch blocks the event loop for about 2 ms. */
const BATCH_SIZE = 200;

async function listLedgerRows(db: Database, chef: Chef, currency: string): Promise<unknown[]> {
  // The camel-case plugin would copy every row in one synchronous pass.
  const { rows } = await sql`
    select timezone(${chef.timeZone}::text, at)::date as date, kind, reference,
      ${ENTRY_MEALS} as meals,
      sales, delivery_fee, tip, refund, earned, paid, ${currency}::text as currency
    from ledger_entries where chef_id = ${chef.id}
    order by at, paid, refund
  `.execute(db.withoutPlugins());
  return rows;
}

export async function exportLedgerCsv(db: Database, chef: Chef, currency: string): Promise<string> {
  const rows = await listLedgerRows(db, chef, currency);
  const options: Options = {
    columns: HEADERS_BY_COLUMN,
    quoted_string: true,
    escape_formulas: true,
    // Every number is an amount.
    cast: { number: (amount) => formatDecimalAmount(amount, currency) },
  };

  // Without the byte order mark, Excel does not read the file as UTF-8.
  let csv = stringify([], { ...options, header: true, bom: true });
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    await yieldToEventLoop();
    csv += stringify(rows.slice(start, start + BATCH_SIZE), options);
  }
  return csv;
}
