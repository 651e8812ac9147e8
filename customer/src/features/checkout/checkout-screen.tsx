import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { BookingSummary } from '@chef-hire/kit/bookings';
import { QueryScreen } from '@chef-hire/kit/data';
import { requestPushPermission } from '@chef-hire/kit/device/push';
import { useEngagement } from '@chef-hire/kit/engagements';
import { Card, Divider, Screen, Spinner } from '@chef-hire/kit/ui';
import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback, type ReactNode } from 'react';
import { clearCart, getCart } from '../cart/cart-store';
import { EngagementDetails, EngagementPrices } from '../orders/engagement-sections';
import { OrderCheckout } from './order-checkout';
import { PaymentScreen } from './payment-screen';

function BookingCheckout({ draft }: { draft: Engagement }): ReactNode {
  return (
    <PaymentScreen
      draft={draft}
      summary={
        <Card>
          <BookingSummary engagement={draft} />
          <Divider />
          <EngagementPrices engagement={draft} />
        </Card>
      }
      details={<EngagementDetails engagement={draft} />}
    />
  );
}

/** Replaces the history with Orders and Tracking, so that Back never returns to a paid cart or form. */
function TrackingRedirect({ id }: { id: string }): ReactNode {
  const rootNavigation = useNavigation('/');
  useFocusEffect(
    useCallback(() => {
      const routes = [
        { name: '(tabs)', state: { routes: [{ name: 'orders' }] } },
        { name: 'orders/[id]/index', params: { id } },
      ];
      rootNavigation.dispatch(
        CommonActions.reset({ routes: [{ name: '(signed-in)', state: { routes } }] }),
      );
      if (getCart()?.orderId === id) clearCart();
      void requestPushPermission();
    }, [id, rootNavigation]),
  );
  return (
    <Screen title="Checkout">
      <Spinner label="Opening tracking" />
    </Screen>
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
