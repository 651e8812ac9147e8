import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { exportRows } from '../accounts';
import { findOwnChef } from '../chefs';

const EXPORTED_COLUMNS = [
  'meals.id',
  'meals.chefId',
  'meals.categoryId',
  'meals.name',
  'meals.description',
  'meals.price',
  'meals.dietaryTags',
  'meals.containsAllergens',
  'meals.mayContainAllergens',
  'meals.prepMinutes',
  'meals.available',
  'meals.dailyPortions',
  'meals.photoId',
  'meals.sort',
] as const;

export async function eraseMenuData(tx: Transaction, userId: string): Promise<void> {
  const chef = await findOwnChef(tx.db, userId);
  if (!chef) return;
  await tx.db.deleteFrom('meals').where('chefId', '=', chef.id).execute();
  await tx.db.deleteFrom('categories').where('chefId', '=', chef.id).execute();
}

export function exportMenuData(db: Database, userId: string): RawBuilder<unknown> {
  const meals = db
    .selectFrom('chefs')
    .innerJoin('categories', 'categories.chefId', 'chefs.id')
    .innerJoin('meals', 'meals.categoryId', 'categories.id')
    .where('chefs.userId', '=', userId)
    .orderBy('categories.sort')
    .orderBy('meals.sort');
  return exportRows(meals, EXPORTED_COLUMNS, { categoryName: sql.ref('categories.name') });
}
