import { isolateText } from '@chef-hire/core/common/isolate-text';
import { formatList } from '@chef-hire/core/common/text';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { scaleAmount } from '@chef-hire/core/money/amounts';
import type { OrderDetails, OrderDraft } from '@chef-hire/core/orders/schemas';
import { computeSubtotal } from '@chef-hire/core/orders/totals';
import { Button, ErrorNotice, navigateBack } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getCart, updateCart } from '../cart/cart-store';
import { NextWindowOffer } from '../cart/next-window-offer';
import { findProblem, saveOrderDraft, type CartQuote } from '../cart/order-queries';
import { EditDraftButton, useEditHref } from './edit-draft-button';

interface OrderProblemProps {
  draft: Engagement;
  order: OrderDetails;
  /** The request that would save `draft` unchanged. */
  request: OrderDraft;
  quote: CartQuote;
}

/** Changes the cart as well as the draft, so that going back does not bring the problem back. */
function reviseOrder(orderId: string, request: OrderDraft): Promise<void> {
  const cart = getCart();
  if (cart?.orderId === orderId) {
    const keptMealIds = request.lines.map(({ mealId }) => mealId);
    updateCart({
      lines: cart.lines.filter(({ mealId }) => keptMealIds.includes(mealId)),
      windowStartAt: request.windowStartAt,
    });
  }
  return saveOrderDraft(orderId, request);
}

export function OrderProblem({ draft, order, request, quote }: OrderProblemProps): ReactNode {
  const editHref = useEditHref(draft);
  const { mutate, isPending } = useMutation({
    mutationFn: (changes: Partial<OrderDraft>) => reviseOrder(draft.id, { ...request, ...changes }),
    // The cart shows every problem that is left, such as a subtotal below the minimum.
    onError: () => navigateBack(editHref),
  });

  const unavailableLines = order.lines.filter(
    ({ mealId }) => quote.problemsByMealId[mealId]?.code === 'meal_unavailable',
  );
  if (unavailableLines.length > 0) {
    const names = formatList([...new Set(unavailableLines.map(({ name }) => isolateText(name)))]);
    const lines = order.lines.filter((line) => !unavailableLines.includes(line));
    const tip = scaleAmount(order.tip, computeSubtotal(lines), order.subtotal);
    return (
      <>
        <ErrorNotice message={`The chef can no longer cook ${names}. Nothing was charged.`} />
        <Button
          label={`Remove ${names}`}
          variant="outline"
          size="small"
          isPending={isPending}
          onPress={() => mutate({ lines, tip })}
        />
      </>
    );
  }

  return (
    <>
      <ErrorNotice
        message={(findProblem(quote, 'addressId') ?? findProblem(quote, 'lines'))?.message}
      />
      <NextWindowOffer
        quote={quote}
        windowStartAt={order.windowStartAt}
        timeZone={draft.address?.timeZone}
        isPending={isPending}
        onAccept={(windowStartAt) => mutate({ windowStartAt })}
      />
      <EditDraftButton draft={draft} />
    </>
  );
}
