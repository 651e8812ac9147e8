import type { RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import { selectOwnChefId } from '../chefs';

/** There is no matching erase function: money records outlive the account. */
export function exportEarningsData(db: Database, userId: string): RawBuilder<unknown> {
  return jsonArrayFrom(
    db
      .selectFrom('ledgerEntries')
      .select(['kind', 'reference', 'at', 'sales', 'deliveryFee', 'tip', 'refund', 'paid'])
      .where('chefId', '=', selectOwnChefId(db, userId))
      .orderBy('at'),
  );
}
