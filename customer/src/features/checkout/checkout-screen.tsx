import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { QueryScreen } from '@chef-hire/kit/data';
import { useEngagement } from '@chef-hire/kit/engagements';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BillCard } from '../orders/bill-card';
import { EngagementDetails } from '../orders/engagement-details';
import { OrderCheckout } from './order-checkout';
import { PaymentScreen } from './payment-screen';
import { TrackingRedirect } from './tracking-redirect';

function BookingCheckout({ draft }: { draft: Engagement }): ReactNode {
  return (
    <PaymentScreen
      draft={draft}
      summary={<BillCard engagement={draft} />}
      details={<EngagementDetails engagement={draft} />}
    />
  );
}

/**
 * The engagement's status alone opens Tracking. It therefore opens once, whether the payment's
 * response, a live event or a refetch reports the payment first.
 */
export function CheckoutScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useEngagement(id)} title="Checkout">
      {(engagement) => {
        if (engagement.status !== 'draft') return <TrackingRedirect id={id} />;
        if (engagement.order) return <OrderCheckout draft={engagement} order={engagement.order} />;
        return <BookingCheckout draft={engagement} />;
      }}
    </QueryScreen>
  );
}
