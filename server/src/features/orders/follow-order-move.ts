import type { Action } from '@chef-hire/core/engagements/move-tables';
import { isEarlyEnd } from '@chef-hire/core/engagements/moves';
import { sql } from 'kysely';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { Transaction } from '../../platform/database/transaction';
import { selectKitchenEta } from './kitchen-eta';
import { releasePortions } from './reserve-order';

type OrderAtTime = Placeholders<{ engagementId: string; now: Date }>;

const estimateFromKitchen = precompileQuery((db, { engagementId, now }: OrderAtTime) =>
  db
    .updateTable('orders')
    .set({ etaAt: selectKitchenEta(now) })
    .where('engagementId', '=', engagementId),
);

/** A delay in the kitchen is over, so withdrawing it later must not move this ETA. */
const estimateFromRoad = precompileQuery((db, { engagementId, now }: OrderAtTime) =>
  db
    .updateTable('orders')
    .set({
      etaAt: sql`${now}::timestamptz + make_interval(mins => travel_minutes)`,
      delayMinutes: 0,
    })
    .where('engagementId', '=', engagementId),
);

/** Keeps the ETA, the courier's position and the portions in step with a move. */
export async function followOrderMove(
  tx: Transaction,
  engagementId: string,
  action: Action,
): Promise<void> {
  const { db, now } = tx;
  if (action === 'accept') await estimateFromKitchen(db, { engagementId, now });
  if (action === 'pick_up') await estimateFromRoad(db, { engagementId, now });
  if (action === 'deliver' || isEarlyEnd(action)) {
    await db
      .updateTable('orders')
      .set({ etaAt: null, courierLat: null, courierLng: null })
      .where('engagementId', '=', engagementId)
      .execute();
  }
  if (isEarlyEnd(action)) await releasePortions(tx, engagementId);
}
