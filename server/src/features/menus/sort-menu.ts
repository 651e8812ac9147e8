import { sql } from 'kysely';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError } from '../../platform/errors';
import { assertOwnCategory, listCategories } from './edit-categories';

/** `sortedIds` must be a permutation of the ids of `rows`. */
async function saveSortOrder(
  tx: Transaction,
  table: 'categories' | 'meals',
  rows: { id: string }[],
  sortedIds: string[],
): Promise<void> {
  if (rows.length !== sortedIds.length || !rows.every((row) => sortedIds.includes(row.id))) {
    throw new ConflictError('menu_changed', 'Your menu has changed. Check it and try again.');
  }
  await sql`
    update ${sql.table(table)} set sort = array_position(${sortedIds}::uuid[], id)
    where id = any(${sortedIds})
  `.execute(tx.db);
}

export async function sortCategories(
  tx: Transaction,
  chefId: string,
  sortedIds: string[],
): Promise<void> {
  await saveSortOrder(tx, 'categories', await listCategories(tx, chefId), sortedIds);
}

export async function sortMeals(
  tx: Transaction,
  chefId: string,
  categoryId: string,
  sortedIds: string[],
): Promise<void> {
  await assertOwnCategory(tx, chefId, categoryId);
  const meals = await tx.db
    .selectFrom('meals')
    .select('id')
    .where('categoryId', '=', categoryId)
    .execute();
  await saveSortOrder(tx, 'meals', meals, sortedIds);
}
