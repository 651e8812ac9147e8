import type { Action } from '@chef-hire/core/engagements/move-tables';
import { isEarlyEnd } from '@chef-hire/core/engagements/moves';
import { sql, type UpdateObject } from 'kysely';
import type { DB } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import { releasePortions } from './reserve-order';

function getTrackingColumns(action: Action, now: Date): UpdateObject<DB, 'orders'> | null {
  switch (action) {
    case 'pay':
    case 'accept':
      return {
        etaAt: sql`greatest(window_start_at, ${now}::timestamptz + make_interval(mins => prep_minutes + travel_minutes))`,
      };
    case 'pick_up':
      // A delay in the kitchen is over, so withdrawing it later must not move this ETA.
      return {
        etaAt: sql`${now}::timestamptz + make_interval(mins => travel_minutes)`,
        delayMinutes: 0,
      };
    case 'deliver':
    case 'decline':
    case 'cancel':
      return { etaAt: null, courierLat: null, courierLng: null };
    default:
      return null;
  }
}

/** Keeps the ETA, the courier's position and the portions in step with a move. */
export async function followOrderMove(
  tx: Transaction,
  engagementId: string,
  action: Action,
): Promise<void> {
  const columns = getTrackingColumns(action, tx.now);
  if (columns)
    await tx.db
      .updateTable('orders')
      .set(columns)
      .where('engagementId', '=', engagementId)
      .execute();
  if (isEarlyEnd(action)) await releasePortions(tx, engagementId);
}
