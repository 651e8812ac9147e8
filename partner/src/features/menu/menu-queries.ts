import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { KitchenCategory, KitchenMeal, KitchenMenu } from '@chef-hire/core/menus/menu';
import type { MealInput } from '@chef-hire/core/menus/menu-inputs';
import { api, fetchClient, queryClient, readData } from '@chef-hire/kit/data';
import { showErrorToast } from '@chef-hire/kit/ui';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

const menuQuery = api.queryOptions('get', '/api/kitchen/menu', undefined, {
  // Orders use up portions, and an operator can take a meal off sale.
  meta: { isPersisted: true, liveTopics: ['engagements', 'account'] },
});
const { queryKey } = menuQuery;

export function useMenu(): UseQueryResult<KitchenMenu, ErrorBody> {
  return useQuery(menuQuery);
}

function refetchMenu(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}

/** Creates the meal when `id` is undefined. */
export async function saveMeal(id: string | undefined, body: MealInput): Promise<void> {
  if (id) await fetchClient.PUT('/api/kitchen/meals/{id}', { params: { path: { id } }, body });
  else await fetchClient.POST('/api/kitchen/meals', { body });
  await refetchMenu();
}

/** Resolves before the refetch, so that the meal's screen can close before it loses its data. */
export async function deleteMeal(id: string): Promise<void> {
  await fetchClient.DELETE('/api/kitchen/meals/{id}', { params: { path: { id } } });
  void refetchMenu();
}

/** Returns the new category's id. */
export async function createCategory(name: string): Promise<string> {
  const { id } = await readData(fetchClient.POST('/api/kitchen/categories', { body: { name } }));
  await refetchMenu();
  return id;
}

export async function renameCategory(id: string, name: string): Promise<void> {
  await fetchClient.PUT('/api/kitchen/categories/{id}', {
    params: { path: { id } },
    body: { name },
  });
  await refetchMenu();
}

/** Resolves before the refetch, as `deleteMeal` does. */
export async function deleteCategory(id: string): Promise<void> {
  await fetchClient.DELETE('/api/kitchen/categories/{id}', { params: { path: { id } } });
  void refetchMenu();
}

/** Shows an edit at once and reverts it on failure. Requests are sent one at a time, in the order of the taps. */
function useOptimisticEdit<Edit>(
  sendEdit: (edit: Edit) => Promise<unknown>,
  applyEdit: (edit: Edit, categories: KitchenCategory[]) => KitchenCategory[],
): (edit: Edit) => void {
  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: 'menu' },
    mutationFn: sendEdit,
    async onMutate(edit) {
      await queryClient.cancelQueries({ queryKey });
      const previousMenu = queryClient.getQueryData<KitchenMenu>(queryKey);
      queryClient.setQueryData<KitchenMenu>(
        queryKey,
        (menu) => menu && { ...menu, categories: applyEdit(edit, menu.categories) },
      );
      return previousMenu;
    },
    onError(error, _edit, previousMenu) {
      queryClient.setQueryData(queryKey, previousMenu);
      showErrorToast(error);
    },
    onSettled() {
      // A refetch before the last queued edit is saved would briefly undo it.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) void refetchMenu();
    },
  });
  return mutate;
}

export function useSetAvailability(): (edit: Pick<KitchenMeal, 'id' | 'available'>) => void {
  return useOptimisticEdit(
    ({ id, available }) =>
      fetchClient.PUT('/api/kitchen/meals/{id}/availability', {
        params: { path: { id } },
        body: { available },
      }),
    ({ id, available }, categories) =>
      categories.map((category) => ({
        ...category,
        meals: category.meals.map((meal) => (meal.id === id ? { ...meal, available } : meal)),
      })),
  );
}

export function useSortCategories(): (sortedCategories: KitchenCategory[]) => void {
  return useOptimisticEdit(
    (sortedCategories) =>
      fetchClient.PUT('/api/kitchen/category-order', {
        body: { ids: sortedCategories.map((category) => category.id) },
      }),
    (sortedCategories) => sortedCategories,
  );
}

export function useSortMeals(): (sortedCategory: KitchenCategory) => void {
  return useOptimisticEdit(
    ({ id, meals }) =>
      fetchClient.PUT('/api/kitchen/categories/{id}/meal-order', {
        params: { path: { id } },
        body: { ids: meals.map((meal) => meal.id) },
      }),
    (sortedCategory, categories) =>
      categories.map((category) => (category.id === sortedCategory.id ? sortedCategory : category)),
  );
}
