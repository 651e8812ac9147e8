import type { RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { findOwnChef } from '../chefs';

export async function eraseMenuData(tx: Transaction, userId: string): Promise<void> {
  const chef = await findOwnChef(tx.db, userId);
  if (!chef) return;
  await tx.db.deleteFrom('meals').where('chefId', '=', chef.id).execute();
  await tx.db.deleteFrom('categories').where('chefId', '=', chef.id).execute();
}

export function exportMenuData(db: Database, userId: string): RawBuilder<unknown> {
  return jsonArrayFrom(
    db
      .selectFrom('chefs')
      .innerJoin('categories', 'categories.chefId', 'chefs.id')
      .innerJoin('meals', 'meals.categoryId', 'categories.id')
      .selectAll('meals')
      .select('categories.name as categoryName')
      .where('chefs.userId', '=', userId)
      .orderBy('categories.sort')
      .orderBy('meals.sort'),
  );
}
