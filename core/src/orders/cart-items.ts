import { isolateText } from '../common/isolate-text';
import type { Menu, MenuMeal } from '../menus/menu';
import type { CartLine } from './cart-lines';
import { createMealSnapshot, describeMealChange } from './meal-changes';

const UNLISTED_CATEGORY_NAME = 'No longer on the menu';

/** A cart line joined with the current menu. */
export interface CartItem {
  line: CartLine;
  /** Undefined when the meal has left the menu. */
  meal: MenuMeal | undefined;
  categoryName: string;
}

/** Returns the lines in the menu's order, after those whose meal has left the menu. */
export function listCartItems(lines: readonly CartLine[], menu: Menu): CartItem[] {
  const listedItems = menu.categories.flatMap(({ name: categoryName, meals }) =>
    meals.flatMap((meal) =>
      lines
        .filter(({ mealId }) => mealId === meal.id)
        .map((line) => ({ line, meal, categoryName })),
    ),
  );
  const unlistedItems = lines
    .filter((line) => !listedItems.some((item) => item.line === line))
    .map((line) => ({ line, meal: undefined, categoryName: UNLISTED_CATEGORY_NAME }));
  return [...unlistedItems, ...listedItems];
}

/** The lines that can be ordered, at the menu's prices. */
export function listPricedLines(items: readonly CartItem[]): CartLine[] {
  return items.flatMap(({ line, meal }) =>
    meal?.available ? [{ ...line, unitPrice: meal.price }] : [],
  );
}

/** One entry for each meal that differs from what the customer saw. */
export function listCartChanges(
  items: readonly CartItem[],
  formatAmount: (amount: number) => string,
): string[] {
  const descriptions = items.map(({ line, meal }) =>
    meal?.available
      ? describeMealChange(line, createMealSnapshot(meal), formatAmount)
      : `${isolateText(line.name)} is no longer available.`,
  );
  return [...new Set(descriptions)].filter(Boolean);
}
