import { isolateText } from '@chef-hire/core/common/isolate-text';
import type { Allergen } from '@chef-hire/core/diet/vocabulary';
import { sql, type Selectable } from 'kysely';
import type { Meals } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import type { Chef } from '../chefs';
import { notifyUser } from '../notifications';

type Meal = Selectable<Meals>;

/** An allergen that moves from "may contain" to "contains" counts as new. */
function listNewAllergens(oldMeal: Meal, newMeal: Meal): Allergen[] {
  const contained = oldMeal.containsAllergens ?? [];
  const declared = [...contained, ...oldMeal.mayContainAllergens];
  return [
    ...(newMeal.containsAllergens ?? []).filter((allergen) => !contained.includes(allergen)),
    ...newMeal.mayContainAllergens.filter((allergen) => !declared.includes(allergen)),
  ];
}

/**
 * An order keeps the allergens that its customer saw, so both parties are told when the meal gains one
 * that the customer has named. Free-text allergies cannot be matched, so they always count.
 */
export async function warnOfNewAllergens(
  tx: Transaction,
  chef: Chef,
  oldMeal: Meal,
  newMeal: Meal,
): Promise<void> {
  const newAllergens = listNewAllergens(oldMeal, newMeal);
  if (newAllergens.length === 0) return;

  // Portions are reserved when payment starts, so this includes a payment that is still pending.
  const orders = await tx.db
    .selectFrom('portionReservations')
    .innerJoin('engagements', 'engagements.id', 'engagementId')
    .select(['id', 'status', 'shortCode', 'customerId'])
    .where('mealId', '=', newMeal.id)
    .where('endedAt', 'is', null)
    .where(sql<boolean>`(allergens && ${newAllergens} or allergies <> '')`)
    .execute();

  const mealName = isolateText(newMeal.name);
  for (const { id, status, shortCode, customerId } of orders) {
    const notice = {
      title: `A meal in order ${shortCode} has changed`,
      channels: ['push', 'contact'],
      data: { parentType: 'order', parentId: id, status },
    } as const;
    notifyUser(tx, customerId, {
      ...notice,
      app: 'customer',
      body: `${mealName} now lists more allergens than when you ordered. Check the menu of ${isolateText(chef.displayName)} before you eat it, and message the chef.`,
    });
    notifyUser(tx, chef.userId, {
      ...notice,
      app: 'partner',
      body: `It was ordered before you added allergens to ${mealName}. Read the ticket again, and message the customer before you cook.`,
    });
  }
}
