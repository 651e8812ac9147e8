import type { OrderDraft } from '@chef-hire/core/orders/schemas';
import { useMoneyFormatter, useOfflineReason } from '@chef-hire/kit/data';
import { getErrorMessage } from '@chef-hire/kit/format';
import { Button, ErrorNotice, showErrorToast } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { isPaymentStartedError, setRouteDraftId } from '../checkout/paid-drafts';
import { refetchQuoteAndMenu, saveOrderDraft } from './order-queries';
import type { CartOrder } from './use-cart-order';

async function prepareCheckout(orderId: string, draft: OrderDraft): Promise<void> {
  setRouteDraftId(orderId);
  try {
    await saveOrderDraft(orderId, draft);
  } catch (error) {
    if (isPaymentStartedError(error)) return;
    void refetchQuoteAndMenu();
    throw error;
  }
}

function getDisabledReason({ address, quoteQuery }: CartOrder): string | undefined {
  if (!address) return 'Add an address with its street and number.';
  switch (quoteQuery.data?.problems[0]?.field) {
    case undefined:
      return undefined;
    case 'addressId':
      return 'Choose another address to continue.';
    case 'windowStartAt':
      return 'Choose a delivery time to continue.';
    case 'lines':
      return "Add more to reach this chef's minimum order.";
    default:
      return 'Change or remove the marked meals to continue.';
  }
}

interface CheckoutButtonProps {
  orderId: string;
  order: CartOrder;
}

export function CheckoutButton({ orderId, order }: CheckoutButtonProps): ReactNode {
  const { draft, quoteQuery, totals } = order;
  const formatAmount = useMoneyFormatter();
  const offlineReason = useOfflineReason();
  const { mutate, isPending } = useMutation({
    mutationFn: (currentDraft: OrderDraft) => prepareCheckout(orderId, currentDraft),
    onError: showErrorToast,
  });

  function openCheckout(): void {
    if (draft) mutate(draft, { onSuccess: () => router.push(`/checkout/${orderId}`) });
  }

  return (
    <>
      {quoteQuery.isError && <ErrorNotice message={getErrorMessage(quoteQuery.error)} />}
      <Button
        label="Go to checkout"
        detail={draft && formatAmount(totals.total)}
        isPending={isPending}
        disabledReason={offlineReason ?? getDisabledReason(order)}
        onPress={openCheckout}
      />
    </>
  );
}
