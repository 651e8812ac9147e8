import type { ActionInput } from '@chef-hire/core/operations/actions';
import type { Transaction } from '../../platform/database/transaction';
import type { Viewer } from '../../platform/viewer';
import { requestSettlement } from '../lifecycle';
import { logEngagementAction } from './action-log';
import { lockEngagementForOperator } from './conflict-of-interest';

/** Runs a failed refund or capture now instead of at its next scheduled retry. */
export async function retrySettlement(
  tx: Transaction,
  operator: Viewer,
  engagementId: string,
  { reason }: ActionInput,
): Promise<void> {
  const engagement = await lockEngagementForOperator(tx, engagementId, operator);
  await requestSettlement(tx, engagementId);
  await logEngagementAction(tx, operator, engagement, { kind: 'retry_settlement', reason });
}
