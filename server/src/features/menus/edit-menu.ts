import type { Context } from '../../platform/context';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import type { Viewer } from '../../platform/viewer';
import { lockOwnChef, type Chef } from '../chefs';

/** Payment rechecks a menu under the chef's lock, so every edit takes that lock too. */
export function editMenu<Result>(
  context: Context,
  { userId }: Viewer,
  applyEdit: (tx: Transaction, chef: Chef) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (tx) => applyEdit(tx, await lockOwnChef(tx, userId)));
}
