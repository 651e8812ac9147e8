import type { Transaction } from '../../platform/database/transaction';
import { NotFoundError } from '../../platform/errors';
import { lockChef } from '../chefs';

/**
 * For an operator, after a reported allergic reaction. It also clears the allergen declaration, which hides
 * the meal and makes the chef declare again before selling it. Takes the chef's lock.
 */
export async function takeMealOffSale(tx: Transaction, mealId: string): Promise<void> {
  const { chefId } = await tx.db
    .selectFrom('meals')
    .select('chefId')
    .where('id', '=', mealId)
    .executeTakeFirstOrThrow(() => new NotFoundError('meal'));
  const chef = await lockChef(tx, chefId);

  await tx.db
    .updateTable('meals')
    .set({ available: false, containsAllergens: null })
    .where('id', '=', mealId)
    .execute();
  tx.publishEvent([chef.userId], { type: 'account' });
}
