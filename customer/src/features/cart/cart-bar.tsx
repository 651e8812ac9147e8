import { countPortions } from '@chef-hire/core/orders/cart-lines';
import { computeSubtotal } from '@chef-hire/core/orders/totals';
import { useMoneyFormatter } from '@chef-hire/kit/data';
import { ActionBar, Button } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { useCart } from './cart-store';

/** Renders nothing while the cart is empty. */
export function CartBar(): ReactNode {
  const cart = useCart();
  const formatAmount = useMoneyFormatter();
  if (!cart) return null;
  return (
    <ActionBar>
      <Button
        label={`View cart · ${countPortions(cart.lines)}`}
        detail={formatAmount(computeSubtotal(cart.lines))}
        href="/cart"
      />
    </ActionBar>
  );
}
