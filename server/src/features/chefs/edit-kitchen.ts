import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import type { Context } from '../../platform/context';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import type { Viewer } from '../../platform/viewer';
import { lockOwnChef, type Chef } from './chef-rows';
import { presentKitchen } from './present-chef';

/** Runs `execute` under the lock of the viewer's kitchen. Payment rechecks the kitchen and its menu under the same lock. */
export function runKitchenTransaction<Result>(
  context: Context,
  { userId }: Viewer,
  execute: (tx: Transaction, chef: Chef) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (tx) => execute(tx, await lockOwnChef(tx, userId)));
}

/** Presents the row that `applyEdit` returns. */
export function editKitchen(
  context: Context,
  viewer: Viewer,
  applyEdit: (tx: Transaction, chef: Chef) => Promise<Chef>,
): Promise<Kitchen> {
  return runKitchenTransaction(context, viewer, async (tx, chef) =>
    presentKitchen(tx.db, await applyEdit(tx, chef), tx.now),
  );
}
