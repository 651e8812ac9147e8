import { useEngagementList } from '@chef-hire/kit/engagements';
import { useEffect } from 'react';
import { clearCart, useCartStore } from '../cart/cart-store';

/**
 * Keeps both lists cached, so that Orders and Review open offline without an earlier visit. It also
 * clears a cart whose order was paid while the app was closing.
 */
export function useOrdersPrefetch(): void {
  const activePages = useEngagementList({ state: 'active' }).data?.pages ?? [];
  const pastPages = useEngagementList({ state: 'past' }).data?.pages ?? [];
  const cartOrderId = useCartStore(({ cart }) => cart?.orderId);

  const isCartPaid = [...activePages, ...pastPages].some(({ items }) =>
    items.some(({ id }) => id === cartOrderId),
  );
  useEffect(() => {
    if (isCartPaid) clearCart();
  }, [isCartPaid]);
}
