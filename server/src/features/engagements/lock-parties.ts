import type { Transaction } from '../../platform/database/transaction';
import type { EngagementRecord } from './engagement-record';

/** Locks the accounts of the customer and the chef, deleted or not. The id order prevents deadlocks. */
export async function lockParties(tx: Transaction, engagement: EngagementRecord): Promise<void> {
  await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [engagement.customerId, engagement.chefUserId])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
