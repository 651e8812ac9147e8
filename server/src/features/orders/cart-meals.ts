import type { Allergen } from '@chef-hire/core/diet/vocabulary';
import { sql, type Expression, type NotNull, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import type { Placeholders } from '../../platform/database/precompile-query';

/** A meal that is on sale, with what other orders have reserved of it. */
export interface MealOnSale {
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
}

export interface CartMeal extends MealOnSale {
  /** The sum over the cart's lines. */
  cartQuantity: number;
}

export interface MenuScope {
  chefId: string;
  earliestServiceDate: string;
}

export function selectMealsOnSale(
  db: Database,
  scope: Placeholders<MenuScope>,
  mealIds: Expression<string[]>,
): RawBuilder<MealOnSale[]> {
  return jsonArrayFrom(
    db
      .selectFrom('meals')
      .innerJoin('categories', 'categories.id', 'meals.categoryId')
      .select((builder) => [
        'meals.id',
        'meals.name',
        'categories.name as categoryName',
        'price',
        'meals.prepMinutes',
        'containsAllergens',
        'mayContainAllergens',
        'dailyPortions',
        jsonArrayFrom(
          builder
            .selectFrom('portionReservations')
            .select(({ fn }) => ['serviceDate', fn.sum<number>('quantity').as('quantity')])
            .whereRef('mealId', '=', 'meals.id')
            .where('meals.dailyPortions', 'is not', null)
            .where('serviceDate', '>=', scope.earliestServiceDate)
            .groupBy('serviceDate'),
        ).as('reservations'),
      ])
      // The subquery hides the list's length from the planner, which would otherwise plan every call anew.
      .where('meals.id', '=', sql<string>`any((select ${mealIds}::uuid[])::uuid[])`)
      .where('meals.chefId', '=', scope.chefId)
      .where('available', '=', true)
      .$narrowType<{ containsAllergens: NotNull }>(),
  );
}

export function countPortionsLeft(meal: MealOnSale, serviceDate: string): number {
  if (meal.dailyPortions === null) return Infinity;
  const reservedCount =
    meal.reservations.find((reservation) => reservation.serviceDate === serviceDate)?.quantity ?? 0;
  return Math.max(0, meal.dailyPortions - reservedCount);
}
