import { isolateText } from '@chef-hire/core/common/isolate-text';
import type { Transaction } from '../../platform/database/transaction';
import { InvalidFieldError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import {
  lockEngagementForViewer,
  notifyParty,
  publishChange,
  type EngagementRecord,
} from '../engagements';
import { assertOrderPermission } from './order-permission';

/**
 * Null for a courier who has not signed in yet, and for the order's own customer. Neither is refused,
 * because a refusal would confirm a chef's guess at a contact.
 */
async function getCourierUserId(
  tx: Transaction,
  engagement: EngagementRecord,
  courierId: string,
): Promise<string | null> {
  const courier = await tx.db
    .selectFrom('couriers')
    .leftJoin('users', 'users.authId', 'couriers.authId')
    .select('users.id as userId')
    .where('couriers.id', '=', courierId)
    .where('couriers.chefId', '=', engagement.chefId)
    .forKeyShare('couriers')
    .executeTakeFirstOrThrow(
      () => new InvalidFieldError('courierId', 'Choose one of your couriers.'),
    );
  return courier.userId === engagement.customerId ? null : courier.userId;
}

export async function assignCourier(
  tx: Transaction,
  viewer: Viewer,
  engagementId: string,
  courierId: string | null,
): Promise<void> {
  const access = await lockEngagementForViewer(tx, engagementId, viewer);
  assertOrderPermission(access, 'canAssignCourier');
  const { engagement } = access;

  const courierUserId = courierId && (await getCourierUserId(tx, engagement, courierId));
  await tx.db
    .updateTable('orders')
    .set({ courierId })
    .where('engagementId', '=', engagementId)
    .execute();
  publishChange(tx, engagement);
  if (!courierUserId || courierUserId === engagement.courierUserId) return;

  publishChange(tx, engagement, [courierUserId]);
  notifyParty(tx, engagement, courierUserId, {
    title: 'New delivery',
    body: `${isolateText(engagement.chefName)} has given you order ${engagement.shortCode}.`,
  });
}
