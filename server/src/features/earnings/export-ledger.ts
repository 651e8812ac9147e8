import { formatDecimalAmount } from '@chef-hire/core/money/parse-money';
import { stringify } from 'csv-stringify/sync';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { LedgerEntries } from '../../platform/database/tables.gen';
import { findOwnChef, type Chef } from '../chefs';

interface ExportedEntry extends Selectable<LedgerEntries> {
  /** In the chef's zone. */
  date: string;
  meals: string | null;
}

const CSV_HEADERS = {
  date: 'Date',
  kind: 'Type',
  reference: 'Reference',
  meals: 'Meals',
  sales: 'Sales',
  deliveryFee: 'Delivery fee',
  tip: 'Tip',
  refund: 'Refunded',
  earned: 'Earned',
  paid: 'Paid out',
  currency: 'Currency',
};

async function listExportedEntries(db: Database, chef: Chef): Promise<ExportedEntry[]> {
  const { rows } = await sql<ExportedEntry>`
    select *, timezone(${chef.timeZone}::text, at)::date as date, (
      select string_agg(quantity || ' × ' || name, ', ' order by sort)
      from order_lines where engagement_id = source_id and kind = 'order'
    ) as meals
    from ledger_entries where chef_id = ${chef.id}
    order by at, paid, refund
  `.execute(db);
  return rows;
}

export async function exportLedgerCsv(db: Database, chef: Chef, currency: string): Promise<string> {
  const entries = await listExportedEntries(db, chef);
  return stringify(
    entries.map((entry) => ({ ...entry, currency })),
    {
      header: true,
      columns: CSV_HEADERS,
      // Without the byte order mark, Excel does not read the file as UTF-8.
      bom: true,
      quoted_string: true,
      escape_formulas: true,
      // Every number is an amount. A negative one starts like a formula, but must stay numeric.
      cast: {
        number(amount) {
          const value = formatDecimalAmount(amount, currency);
          return amount < 0 ? { value, escape_formulas: false } : value;
        },
      },
    },
  );
}

/** There is no matching erase function: money records outlive the account. */
export async function exportEarningsData(db: Database, userId: string): Promise<ExportedEntry[]> {
  const chef = await findOwnChef(db, userId);
  return chef ? listExportedEntries(db, chef) : [];
}
