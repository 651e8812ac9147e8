import { listCartItems, listPricedLines } from '@chef-hire/core/orders/cart-items';
import { countPortions } from '@chef-hire/core/orders/cart-lines';
import { computeSubtotal } from '@chef-hire/core/orders/totals';
import { useMoneyFormatter } from '@chef-hire/kit/data';
import { ActionBar, Button } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { useMenu } from '../chef-profile/chef-queries';
import { useCart, type Cart } from './cart-store';

interface CartBarProps {
  /** The chef whose menu the screen has already fetched. */
  openChefId?: string;
}

function CartButton({ cart, openChefId }: CartBarProps & { cart: Cart }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const menu = useMenu(cart.chef.id, { refetchOnMount: cart.chef.id !== openChefId }).data;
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
export function CartBar({ openChefId }: CartBarProps): ReactNode {
  const cart = useCart();
  return <ActionBar>{cart && <CartButton cart={cart} openChefId={openChefId} />}</ActionBar>;
}
