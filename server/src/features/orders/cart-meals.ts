import { addDays, getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import type { Allergen } from '@chef-hire/core/diet/vocabulary';
import { countPortions } from '@chef-hire/core/orders/cart-lines';
import type { OrderLineInput } from '@chef-hire/core/orders/schemas';
import { sql, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { ChefTerms } from '../chefs';

/** A meal that is on sale, with what the cart and other orders need of it. */
export interface CartMeal {
  id: string;
  name: string;
  categoryName: string;
  price: number;
  prepMinutes: number;
  containsAllergens: Allergen[];
  mayContainAllergens: Allergen[];
  dailyPortions: number | null;
  /** Empty for a meal without a daily limit. */
  reservations: { serviceDate: string; quantity: number }[];
  /** The sum over the cart's lines. */
  cartQuantity: number;
}

interface MealFilter {
  chefId: string;
  mealIds: string[];
  earliestServiceDate: string;
}

const selectMealsOnSale = precompileQuery((db, filter: Placeholders<MealFilter>) =>
  db
    .selectFrom('meals')
    .innerJoin('categories', 'categories.id', 'meals.categoryId')
    .select((builder) => [
      'meals.id',
      'meals.name',
      'categories.name as categoryName',
      'price',
      'prepMinutes',
      'containsAllergens',
      'mayContainAllergens',
      'dailyPortions',
      jsonArrayFrom(
        builder
          .selectFrom('portionReservations')
          .select(({ fn }) => ['serviceDate', fn.sum<number>('quantity').as('quantity')])
          .whereRef('mealId', '=', 'meals.id')
          .where('meals.dailyPortions', 'is not', null)
          .where('serviceDate', '>=', filter.earliestServiceDate)
          .groupBy('serviceDate'),
      ).as('reservations'),
    ])
    // The subquery hides the list's length from the planner, which would otherwise plan every call anew.
    .where('meals.id', '=', sql<string>`any((select ${filter.mealIds}::uuid[])::uuid[])`)
    .where('meals.chefId', '=', filter.chefId)
    .where('available', '=', true)
    .$narrowType<{ containsAllergens: NotNull }>(),
);

export async function listCartMeals(
  db: Database,
  chef: ChefTerms,
  lines: OrderLineInput[],
  now: Date,
): Promise<CartMeal[]> {
  const meals = await selectMealsOnSale(db, {
    chefId: chef.id,
    mealIds: lines.map(({ mealId }) => mealId),
    earliestServiceDate: addDays(getLocalDate(now, chef.timeZone), -1),
  });
  return meals.map((meal) => ({
    ...meal,
    cartQuantity: countPortions(lines.filter(({ mealId }) => mealId === meal.id)),
  }));
}

export function countPortionsLeft(meal: CartMeal, serviceDate: string): number {
  if (meal.dailyPortions === null) return Infinity;
  const reservedCount =
    meal.reservations.find((reservation) => reservation.serviceDate === serviceDate)?.quantity ?? 0;
  return Math.max(0, meal.dailyPortions - reservedCount);
}
