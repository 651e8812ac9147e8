import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import type { Context } from '../../platform/context';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import type { Viewer } from '../../platform/viewer';
import { lockOwnChef, type Chef } from './chef-rows';
import { presentKitchen } from './present-chef';

/** Runs `applyEdit` under the lock of the viewer's kitchen, and presents the row that it returns. */
export function editKitchen(
  context: Context,
  { userId }: Viewer,
  applyEdit: (tx: Transaction, chef: Chef) => Promise<Chef>,
): Promise<Kitchen> {
  return runTransaction(context, async (tx) => {
    const updatedChef = await applyEdit(tx, await lockOwnChef(tx, userId));
    return presentKitchen(tx.db, updatedChef, tx.now);
  });
}
