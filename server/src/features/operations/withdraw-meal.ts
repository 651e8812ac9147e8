import { isolateText } from '@chef-hire/core/common/isolate-text';
import type { MealWithdrawal } from '@chef-hire/core/operations/engagement-cases';
import type { Transaction } from '../../platform/database/transaction';
import { InvalidFieldError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { notifyParty } from '../engagements';
import { takeMealOffSale } from '../menus';
import { logEngagementAction } from './action-log';
import { getEngagementForOperator } from './conflict-of-interest';

/** Takes one of an order's meals off sale until its chef declares its allergens again. */
export async function withdrawMeal(
  tx: Transaction,
  operator: Viewer,
  engagementId: string,
  { mealId, reason }: MealWithdrawal,
): Promise<void> {
  const engagement = await getEngagementForOperator(tx, engagementId, operator);
  const line = await tx.db
    .selectFrom('orderLines')
    .select('name')
    .where((builder) => builder.and({ engagementId, mealId }))
    .executeTakeFirstOrThrow(() => new InvalidFieldError('mealId', 'Choose a meal of this order.'));

  await takeMealOffSale(tx, mealId);
  await logEngagementAction(tx, operator, engagement, {
    kind: 'withdraw_meal',
    detail: line.name,
    reason,
  });
  notifyParty(tx, engagement, engagement.chefUserId, {
    title: 'We took a meal off sale',
    body: `${isolateText(line.name)} is off sale after a report. Check its ingredients, and confirm them in your menu to sell it again.`,
    isImportant: true,
  });
}
