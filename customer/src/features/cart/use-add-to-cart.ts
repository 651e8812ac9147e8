import type { MenuMeal } from '@chef-hire/core/menus/menu';
import { createMealSnapshot } from '@chef-hire/core/orders/meal-changes';
import { useIsSignedIn } from '@chef-hire/kit/data';
import { getSignInHref } from '@chef-hire/kit/shell';
import { announceMessage } from '@chef-hire/kit/ui';
import { router } from 'expo-router';
import { addCartLine, getCart, type CartChef } from './cart-store';
import { useReplaceCart } from './use-replace-cart';

interface CartAddition {
  chef: CartChef;
  meal: MenuMeal;
  quantity?: number;
  note?: string;
}

/**
 * Returns a function that adds a meal, and resolves to false if the customer keeps another chef's
 * cart instead. A visitor's meal waits in the cart while they sign in.
 */
export function useAddToCart(): (addition: CartAddition) => Promise<boolean> {
  const isSignedIn = useIsSignedIn();
  const replaceCart = useReplaceCart();

  return async ({ chef, meal, quantity = 1, note = '' }) => {
    const line = { ...createMealSnapshot(meal), mealId: meal.id, quantity, note: note.trim() };
    if (getCart()?.chef.id === chef.id) addCartLine(line);
    else if (!(await replaceCart({ chef, lines: [line] }))) return false;

    announceMessage(`${meal.name} added to your cart`);
    if (!isSignedIn) router.push(getSignInHref(`/chefs/${chef.id}`));
    return true;
  };
}
