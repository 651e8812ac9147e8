import { isolateText } from '@chef-hire/core/common/isolate-text';
import { useConfirm } from '@chef-hire/kit/ui';
import { getCart, startCart, type NewCart } from './cart-store';

/** Returns a function that starts a cart. It resolves to false if the customer keeps the old one. */
export function useReplaceCart(): (newCart: NewCart) => Promise<boolean> {
  const confirm = useConfirm();
  return async (newCart) => {
    const cart = getCart();
    const isConfirmed =
      cart === null ||
      (await confirm({
        title: 'Replace cart?',
        message: `Your cart holds meals from ${isolateText(cart.chef.displayName)}. Starting a new one removes them.`,
        confirmLabel: 'Replace',
        cancelLabel: 'Keep my cart',
      }));
    if (isConfirmed) startCart(newCart);
    return isConfirmed;
  };
}
