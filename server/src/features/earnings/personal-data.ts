import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { exportRows } from '../accounts';
import { ENTRY_MEALS } from './export-ledger';

const AMOUNT_COLUMNS = ['sales', 'deliveryFee', 'tip', 'refund', 'earned', 'paid'] as const;

/** There is no matching erase function: money records outlive the account. */
export function exportEarningsData(db: Database, userId: string): RawBuilder<unknown> {
  const entries = db
    .selectFrom('ledgerEntries')
    .innerJoin('chefs', 'chefs.id', 'chefId')
    .where('userId', '=', userId)
    .orderBy('ledgerEntries.at')
    .orderBy('paid')
    .orderBy('refund');
  return exportRows(entries, ['chefId', 'kind', 'sourceId', 'reference', 'at', ...AMOUNT_COLUMNS], {
    date: sql`timezone(time_zone, at)::date`,
    meals: ENTRY_MEALS,
  });
}
