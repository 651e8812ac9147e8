import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { Button, navigateBack } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { useCart } from '../cart/cart-store';

/** The screen that edits the draft. An order's checkout can be opened on a device that lacks its cart. */
export function useEditHref({ id, kind, chef }: Engagement): string {
  const cart = useCart();
  if (kind === 'booking') return `/book/${chef.id}`;
  return cart?.orderId === id ? '/cart' : `/chefs/${chef.id}`;
}

export function EditDraftButton({ draft }: { draft: Engagement }): ReactNode {
  const editHref = useEditHref(draft);
  return (
    <Button
      label={`Change ${draft.kind}`}
      variant="outline"
      size="small"
      onPress={() => navigateBack(editHref)}
    />
  );
}
