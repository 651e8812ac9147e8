import { listCartItems, listPricedLines } from '@chef-hire/core/orders/cart-items';
import { countPortions } from '@chef-hire/core/orders/cart-lines';
import { computeSubtotal } from '@chef-hire/core/orders/totals';
import { useMoneyFormatter } from '@chef-hire/kit/data';
import { ActionBar, Button } from '@chef-hire/kit/ui';
import { useDeferredValue, type ReactNode } from 'react';
import { useMenu } from '../chef-profile/chef-queries';
import { useCart, type Cart } from './cart-store';

function CartButton({ cart }: { cart: Cart }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const menu = useMenu(cart.chef.id).data;
  const pricedLines = menu ? listPricedLines(listCartItems(cart.lines, menu)) : cart.lines;
  return (
    <Button
      label={`View cart · ${countPortions(cart.lines)}`}
      detail={formatAmount(computeSubtotal(pricedLines))}
      href="/cart"
    />
  );
}

/** Renders nothing while the cart is empty. */
export function CartBar(): ReactNode {
  // The pressed meal's stepper is painted before the bar renders.
  const cart = useDeferredValue(useCart());
  return <ActionBar>{cart && <CartButton cart={cart} />}</ActionBar>;
}
