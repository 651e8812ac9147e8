import type { CartLine } from '@chef-hire/core/orders/cart-lines';
import { useConfirm } from '@chef-hire/kit/ui';
import { getCart, startCart, type CartChef } from './cart-store';

/** Returns a function that starts a cart. It resolves to false if the customer keeps the old one. */
export function useReplaceCart(): (chef: CartChef, lines: CartLine[]) => Promise<boolean> {
  const confirm = useConfirm();
  return async (chef, lines) => {
    const cart = getCart();
    const isConfirmed =
      cart === null ||
      (await confirm({
        title: 'Replace cart?',
        message: `Your cart holds meals from ${cart.chef.displayName}. A new cart from ${chef.displayName} will replace it.`,
        confirmLabel: 'Replace',
        cancelLabel: 'Keep my cart',
      }));
    if (isConfirmed) startCart(chef, lines);
    return isConfirmed;
  };
}
