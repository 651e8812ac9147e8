import type { PayoutInput } from '@chef-hire/core/earnings/earnings';
import type { Transaction } from '../../platform/database/transaction';
import type { Viewer } from '../../platform/viewer';
import { recordPayout } from '../earnings';
import { logAction } from './action-log';
import { lockChefForOperator } from './conflict-of-interest';

/** The payout's reference is its reason in the log. A repeated request is not logged. */
export async function recordChefPayout(
  tx: Transaction,
  operator: Viewer,
  chefId: string,
  { id, amount, reference }: Omit<PayoutInput, 'chefId'>,
): Promise<void> {
  await lockChefForOperator(tx, chefId, operator);
  const { isNew } = await recordPayout(tx, { id, chefId, amount, reference });
  if (isNew) {
    await logAction(tx, operator, { kind: 'record_payout', chefId, amount, reason: reference });
  }
}
