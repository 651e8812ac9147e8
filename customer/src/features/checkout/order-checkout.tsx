import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { OrderDetails, OrderDraft } from '@chef-hire/core/orders/schemas';
import type { ReactNode } from 'react';
import { useAddresses } from '../addresses/address-queries';
import { useOrderQuote } from '../cart/order-queries';
import { BillCard } from '../orders/bill-card';
import { DeliveryTimeRow } from '../orders/detail-rows';
import { EngagementDetails } from '../orders/engagement-details';
import { findSavedAddress } from '../orders/find-saved-address';
import { OrderProblem } from './order-problem';
import { PaymentScreen } from './payment-screen';

interface OrderCheckoutProps {
  draft: Engagement;
  order: OrderDetails;
}

/** Undefined when the draft cannot be edited: its payment is pending, or its address is no longer saved. */
function useDraftRequest({ draft, order }: OrderCheckoutProps): OrderDraft | undefined {
  const address = findSavedAddress(useAddresses().data?.items, draft);
  if (!address || draft.payment?.state === 'pending') return undefined;
  return {
    chefId: draft.chef.id,
    addressId: address.id,
    lines: order.lines,
    dietaryNote: draft.dietary?.note ?? '',
    tip: order.tip,
    windowStartAt: order.windowStartAt,
  };
}

export function OrderCheckout(props: OrderCheckoutProps): ReactNode {
  const { draft, order } = props;
  const request = useDraftRequest(props);
  const quoteQuery = useOrderQuote(request);
  const quote = quoteQuery.isPlaceholderData ? undefined : quoteQuery.data;
  const hasProblem = request && quote && quote.problems.length > 0;

  return (
    <PaymentScreen
      draft={draft}
      summary={
        <BillCard
          engagement={draft}
          getLineError={({ mealId }) => quote?.problemsByMealId[mealId]?.message}
        />
      }
      details={
        <EngagementDetails engagement={draft}>
          <DeliveryTimeRow
            windowStartAt={order.windowStartAt}
            timeZone={draft.address?.timeZone}
            asapMinutes={order.prepMinutes + order.travelMinutes}
          />
        </EngagementDetails>
      }
      problem={hasProblem ? <OrderProblem {...props} request={request} quote={quote} /> : undefined}
    />
  );
}
