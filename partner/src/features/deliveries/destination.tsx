import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { ReactNode } from 'react';
import { useCarriedOrderIds } from '../inbox/inbox-queries';
import { AddressBlock } from './address-block';
import { DeliveryControls } from './delivery-controls';

/** True while the user is on the way to the customer, with an order or to a visit. */
export function useIsTravelling({ id, status }: Engagement): boolean {
  return useCarriedOrderIds().includes(id) || status === 'chef_en_route';
}

/** The customer's address, with the controls of a delivery that is under way. */
export function Destination({ engagement }: { engagement: Engagement }): ReactNode {
  const { address, order, customer } = engagement;
  const isTravelling = useIsTravelling(engagement);
  if (!address) return null;
  return (
    <>
      <AddressBlock
        label={order ? `Drop-off for ${customer.firstName}` : 'Venue'}
        address={address}
      />
      {order && isTravelling && <DeliveryControls orderId={engagement.id} />}
    </>
  );
}
