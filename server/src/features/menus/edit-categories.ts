import { MAX_CATEGORY_COUNT } from '@chef-hire/core/menus/menu-inputs';
import type { Selectable } from 'kysely';
import type { Categories } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../platform/errors';

type Category = Selectable<Categories>;

export function listCategories(tx: Transaction, chefId: string): Promise<Category[]> {
  return tx.db.selectFrom('categories').selectAll().where('chefId', '=', chefId).execute();
}

export async function isOwnCategory(
  tx: Transaction,
  chefId: string,
  categoryId: string,
): Promise<boolean> {
  const categories = await listCategories(tx, chefId);
  return categories.some((category) => category.id === categoryId);
}

export async function assertOwnCategory(
  tx: Transaction,
  chefId: string,
  categoryId: string,
): Promise<void> {
  if (!(await isOwnCategory(tx, chefId, categoryId))) throw new NotFoundError('category');
}

export function computeNextSort(siblings: { sort: number }[]): number {
  return Math.max(-1, ...siblings.map((sibling) => sibling.sort)) + 1;
}

/** Carts and receipts group their lines by category name. */
function assertNameIsUnique(name: string, otherCategories: Category[]): void {
  if (otherCategories.some((category) => category.name.toLowerCase() === name.toLowerCase())) {
    throw new InvalidFieldError('name', 'You already have a category with this name.');
  }
}

export async function createCategory(
  tx: Transaction,
  chefId: string,
  name: string,
): Promise<{ id: string }> {
  const categories = await listCategories(tx, chefId);
  assertNameIsUnique(name, categories);
  if (categories.length >= MAX_CATEGORY_COUNT) {
    throw new ConflictError(
      'too_many_categories',
      `A menu can have ${MAX_CATEGORY_COUNT} categories. Delete one first.`,
    );
  }
  return tx.db
    .insertInto('categories')
    .values({ chefId, name, sort: computeNextSort(categories) })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function renameCategory(
  tx: Transaction,
  chefId: string,
  categoryId: string,
  name: string,
): Promise<void> {
  await assertOwnCategory(tx, chefId, categoryId);
  const categories = await listCategories(tx, chefId);
  const otherCategories = categories.filter((category) => category.id !== categoryId);
  assertNameIsUnique(name, otherCategories);
  await tx.db.updateTable('categories').set({ name }).where('id', '=', categoryId).execute();
}

export async function deleteCategory(
  tx: Transaction,
  chefId: string,
  categoryId: string,
): Promise<void> {
  await assertOwnCategory(tx, chefId, categoryId);
  const meal = await tx.db
    .selectFrom('meals')
    .select('id')
    .where('categoryId', '=', categoryId)
    .limit(1)
    .executeTakeFirst();
  if (meal) throw new ConflictError('category_not_empty', 'Move or delete its meals first.');
  await tx.db.deleteFrom('categories').where('id', '=', categoryId).execute();
}
