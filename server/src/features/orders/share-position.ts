import { addMilliseconds, MINUTE_MS } from '@chef-hire/core/common/durations';
import { isCourierPositionVisible } from '@chef-hire/core/orders/courier-position';
import { getPublicPoint } from '@chef-hire/core/orders/delivery-area';
import type { Point } from '@chef-hire/core/places/geometry';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import type { Viewer } from '../../platform/viewer';
import { getActiveChef } from '../chefs';
import { getEngagementForViewer, lockEngagementForViewer, publishStatus } from '../engagements';
import { measureTravel } from './measure-travel';
import { assertOrderPermission } from './order-permission';

/** A position that the customer must not see is discarded, so that neither it nor an ETA from it can leak. */
export async function sharePosition(
  context: Context,
  viewer: Viewer,
  engagementId: string,
  position: Point,
): Promise<void> {
  const access = await getEngagementForViewer(context.db, engagementId, viewer);
  assertOrderPermission(access, 'canSharePosition');

  const { chefId, address } = access.engagement;
  const chef = await getActiveChef(context.db, chefId);
  if (!address || !isCourierPositionVisible(position, getPublicPoint(chef), address)) return;
  const { travelMinutes } = await measureTravel(context, position, address);

  await runTransaction(context, async (tx) => {
    // The order may have been delivered while the router was answering.
    const lockedAccess = await lockEngagementForViewer(tx, engagementId, viewer);
    assertOrderPermission(lockedAccess, 'canSharePosition');

    const coordinates = { courierLat: position.lat, courierLng: position.lng };
    const etaAt = addMilliseconds(tx.now, travelMinutes * MINUTE_MS);
    await tx.db
      .updateTable('orders')
      // This ETA includes no stated delay, so withdrawing one later must not move it.
      .set({ ...coordinates, etaAt, delayMinutes: 0 })
      .where('engagementId', '=', engagementId)
      .execute();
    publishStatus(tx, lockedAccess.engagement, { ...coordinates, etaAt: etaAt.toISOString() });
  });
}
