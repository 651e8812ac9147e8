import type { StatusEvent } from '@chef-hire/core/common/live-events';
import type { Transaction } from '../../platform/database/transaction';
import type { EngagementRecord } from './engagement-record';

function listPartyUserIds({
  status,
  customerId,
  chefUserId,
  courierUserId,
}: EngagementRecord): string[] {
  if (status === 'draft') return [customerId];
  return courierUserId ? [customerId, chefUserId, courierUserId] : [customerId, chefUserId];
}

export function publishStatus(
  tx: Transaction,
  engagement: EngagementRecord,
  position?: Pick<StatusEvent, 'courierLat' | 'courierLng' | 'etaAt'>,
): void {
  tx.publishEvent(listPartyUserIds(engagement), {
    type: 'status',
    parentType: engagement.kind,
    parentId: engagement.id,
    status: engagement.status,
    sequence: engagement.sequence,
    at: tx.now.toISOString(),
    ...position,
  });
}

/** Tells `userIds` to refetch after a change that is not a change of status. */
export function publishChange(
  tx: Transaction,
  engagement: EngagementRecord,
  userIds = listPartyUserIds(engagement),
): void {
  tx.publishEvent(userIds, {
    type: 'changed',
    parentType: engagement.kind,
    parentId: engagement.id,
  });
}
