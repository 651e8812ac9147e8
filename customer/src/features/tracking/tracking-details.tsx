import { formatCount } from '@chef-hire/core/common/text';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { BookingSummary, VisitList } from '@chef-hire/kit/bookings';
import { formatEngagementTitle, formatItemCount, MoveButtons } from '@chef-hire/kit/engagements';
import { formatPrice } from '@chef-hire/kit/format';
import { HelpLinks } from '@chef-hire/kit/messages';
import { Card, ListGroup, ListRow } from '@chef-hire/kit/ui';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { AddressRow, DeliveryTimeRow } from '../orders/detail-rows';

function DetailRows({ engagement }: { engagement: Engagement }): ReactNode {
  const { id, chef, order, booking, address, total, currency } = engagement;
  const contents = order ? formatItemCount(order) : formatCount(booking?.repeatWeeks ?? 1, 'visit');

  return (
    <ListGroup>
      <ListRow
        icon={ReceiptText}
        title={`${contents} · ${formatPrice(total, currency)}`}
        subtitle={formatEngagementTitle(engagement)}
        detail="Receipt"
        href={`/orders/${id}/receipt`}
      />
      {order?.windowStartAt ? (
        <DeliveryTimeRow windowStartAt={order.windowStartAt} timeZone={address?.timeZone} />
      ) : null}
      {address && <AddressRow address={address} />}
      <ListRow icon={ChefHat} title={chef.displayName} href={`/chefs/${chef.id}`} />
    </ListGroup>
  );
}

export function TrackingDetails({ engagement }: { engagement: Engagement }): ReactNode {
  const { status, booking } = engagement;
  const isUpcoming = status === 'requested' || status === 'confirmed';
  // Once a single visit can no longer change, its list would only repeat the summary's date.
  const hasVisitList = booking && (booking.repeatWeeks > 1 || isUpcoming);
  return (
    <>
      {hasVisitList && <VisitList engagement={engagement} />}
      {booking && (
        <Card>
          <BookingSummary engagement={engagement} />
        </Card>
      )}
      <DetailRows engagement={engagement} />
      <MoveButtons engagement={engagement} />
      <HelpLinks engagement={engagement} />
    </>
  );
}
