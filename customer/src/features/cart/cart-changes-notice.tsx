import { listCartChanges, type CartItem } from '@chef-hire/core/orders/cart-items';
import { useMoneyFormatter } from '@chef-hire/kit/data';
import { Notice } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

interface CartChangesNoticeProps {
  items: CartItem[];
  isReorder: boolean;
}

export function CartChangesNotice({ items, isReorder }: CartChangesNoticeProps): ReactNode {
  const changes = listCartChanges(items, useMoneyFormatter());
  if (changes.length === 0) return null;
  return (
    <Notice
      tone="caution"
      title={
        isReorder ? 'Changed since you last ordered this' : 'Changed since you filled your cart'
      }
      message={changes.join('\n')}
    />
  );
}
