import { isMealExcluded, type DietaryProfile } from '@chef-hire/core/discovery/meal-suitability';
import type { Menu, MenuMeal } from '@chef-hire/core/menus/menu';

export type MenuRow =
  { kind: 'category'; id: string; name: string } | { kind: 'meal'; id: string; meal: MenuMeal };

/** Flattens the menu for a list. Meals that `excludingProfile` rules out are left out, and so are emptied categories. */
export function buildMenuRows(
  categories: Menu['categories'],
  excludingProfile: DietaryProfile | null,
): MenuRow[] {
  return categories.flatMap(({ id, name, meals }): MenuRow[] => {
    const mealRows = meals
      .filter((meal) => !excludingProfile || !isMealExcluded(meal, excludingProfile))
      .map((meal): MenuRow => ({ kind: 'meal', id: meal.id, meal }));
    return mealRows.length === 0 ? [] : [{ kind: 'category', id, name }, ...mealRows];
  });
}
