import { formatCount } from '@chef-hire/core/common/text';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { formatEngagementTitle, formatItemCount } from '@chef-hire/kit/engagements';
import { formatPrice } from '@chef-hire/kit/format';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { ListGroup, ListRow } from '@chef-hire/kit/ui';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { AddressRow, DeliveryTimeRow } from '../orders/detail-rows';

export function TrackingDetails({ engagement }: { engagement: Engagement }): ReactNode {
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
      <ListRow
        leading={<ChefAvatar chef={chef} size={20} />}
        title={chef.displayName}
        href={`/chefs/${chef.id}`}
      />
    </ListGroup>
  );
}
