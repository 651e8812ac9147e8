import type { Selectable } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Meals } from '../../platform/database/tables.gen';
import { computePortionsLeft } from './portions';

export interface OrderableMeal extends Selectable<Meals> {
  categoryName: string;
  /** Null when the meal has no daily limit. */
  portionsLeft: number | null;
}

/** Returns those of `mealIds` that the chef still has, unavailable ones included, in menu order. */
export async function listOrderableMeals(
  db: Database,
  chefId: string,
  mealIds: string[],
  serviceDate: string,
): Promise<OrderableMeal[]> {
  const rows = await db
    .selectFrom('meals')
    .innerJoin('categories', 'categories.id', 'meals.categoryId')
    .selectAll('meals')
    .select((builder) => [
      'categories.name as categoryName',
      builder
        .selectFrom('portionReservations')
        .select(({ fn }) => fn.sum<number>('quantity').as('quantity'))
        .whereRef('mealId', '=', 'meals.id')
        .where('serviceDate', '=', serviceDate)
        .as('reservedCount'),
    ])
    .where('meals.chefId', '=', chefId)
    .where('meals.id', '=', (builder) => builder.fn.any(builder.val(mealIds)))
    .orderBy('categories.sort')
    .orderBy('meals.sort')
    .execute();

  return rows.map(({ reservedCount, ...meal }) => ({
    ...meal,
    portionsLeft: computePortionsLeft(meal.dailyPortions, reservedCount ?? 0),
  }));
}
