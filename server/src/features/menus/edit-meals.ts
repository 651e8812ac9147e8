import {
  ALLERGENS_UNDECLARED_MESSAGE,
  MAX_MEAL_COUNT,
  type MealInput,
} from '@chef-hire/core/menus/menu-inputs';
import type { Selectable } from 'kysely';
import type { Meals } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../platform/errors';
import type { Chef } from '../chefs';
import { attachPhotos, releasePhotos } from '../photos';
import { computeNextSort, isOwnCategory } from './edit-categories';
import { warnOfNewAllergens } from './warn-of-new-allergens';

function getOwnMeal(tx: Transaction, chef: Chef, mealId: string): Promise<Selectable<Meals>> {
  return tx.db
    .selectFrom('meals')
    .selectAll()
    .where('id', '=', mealId)
    .where('chefId', '=', chef.id)
    .executeTakeFirstOrThrow(() => new NotFoundError('meal'));
}

async function assertMenuHasCapacity(tx: Transaction, chef: Chef): Promise<void> {
  const { mealCount } = await tx.db
    .selectFrom('meals')
    .select(({ fn }) => fn.countAll<number>().as('mealCount'))
    .where('chefId', '=', chef.id)
    .executeTakeFirstOrThrow();
  if (mealCount >= MAX_MEAL_COUNT) {
    throw new ConflictError(
      'too_many_meals',
      `A menu can have ${MAX_MEAL_COUNT} meals. Delete one first.`,
    );
  }
}

async function assertValidCategoryId(
  tx: Transaction,
  chef: Chef,
  categoryId: string,
): Promise<void> {
  if (!(await isOwnCategory(tx, chef.id, categoryId))) {
    throw new InvalidFieldError('categoryId', 'Choose one of your categories.');
  }
}

async function getNextMealSort(tx: Transaction, categoryId: string): Promise<number> {
  const siblings = await tx.db
    .selectFrom('meals')
    .select('sort')
    .where('categoryId', '=', categoryId)
    .execute();
  return computeNextSort(siblings);
}

export async function createMeal(
  tx: Transaction,
  chef: Chef,
  input: MealInput,
): Promise<{ id: string }> {
  await assertValidCategoryId(tx, chef, input.categoryId);
  await assertMenuHasCapacity(tx, chef);
  if (input.photoId) await attachPhotos(tx, chef.userId, [input.photoId], 'public', 'photoId');
  return tx.db
    .insertInto('meals')
    .values({ ...input, chefId: chef.id, sort: await getNextMealSort(tx, input.categoryId) })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** A meal that changes category becomes the last one there. */
export async function updateMeal(
  tx: Transaction,
  chef: Chef,
  mealId: string,
  input: MealInput,
): Promise<void> {
  const meal = await getOwnMeal(tx, chef, mealId);
  await assertValidCategoryId(tx, chef, input.categoryId);
  if (input.photoId && input.photoId !== meal.photoId) {
    await attachPhotos(tx, chef.userId, [input.photoId], 'public', 'photoId');
  }

  const sort =
    input.categoryId === meal.categoryId ? meal.sort : await getNextMealSort(tx, input.categoryId);
  const updatedMeal = await tx.db
    .updateTable('meals')
    .set({ ...input, sort })
    .where('id', '=', mealId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await warnOfNewAllergens(tx, chef, meal, updatedMeal);
  await releasePhotos(tx, [meal.photoId]);
}

export async function setMealAvailability(
  tx: Transaction,
  chef: Chef,
  mealId: string,
  available: boolean,
): Promise<void> {
  const meal = await getOwnMeal(tx, chef, mealId);
  if (available && meal.containsAllergens === null) {
    throw new ConflictError('allergens_undeclared', ALLERGENS_UNDECLARED_MESSAGE);
  }
  await tx.db.updateTable('meals').set({ available }).where('id', '=', mealId).execute();
}

/** Past orders are unaffected: their lines are snapshots. */
export async function deleteMeal(tx: Transaction, chef: Chef, mealId: string): Promise<void> {
  const meal = await getOwnMeal(tx, chef, mealId);
  await tx.db.deleteFrom('meals').where('id', '=', mealId).execute();
  await releasePhotos(tx, [meal.photoId]);
}
