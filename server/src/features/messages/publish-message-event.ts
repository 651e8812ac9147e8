import type { Transaction } from '../../platform/database/transaction';
import type { EngagementRecord } from '../engagements';

/** Tells both sides, on all of their devices, that the messages or their read marks changed. */
export function publishMessageEvent(tx: Transaction, engagement: EngagementRecord): void {
  tx.publishEvent([engagement.customerId, engagement.chefUserId], {
    type: 'message',
    parentType: engagement.kind,
    parentId: engagement.id,
  });
}
