import { formatCount } from '@chef-hire/core/common/text';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { formatLocality, formatStreet } from '@chef-hire/core/places/format-address';
import { getPhotoUrl } from '@chef-hire/kit/data';
import {
  formatDeliveryWindow,
  formatEngagementTitle,
  formatItemCount,
} from '@chef-hire/kit/engagements';
import { formatPrice, useNow } from '@chef-hire/kit/format';
import { Avatar, ListGroup, ListRow } from '@chef-hire/kit/ui';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

export function TrackingDetails({ engagement }: { engagement: Engagement }): ReactNode {
  const { id, chef, order, booking, address, total, currency } = engagement;
  const now = useNow();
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
        <ListRow
          icon={Clock}
          title={formatDeliveryWindow(order.windowStartAt, now, address?.timeZone)}
          subtitle="Delivery window"
        />
      ) : null}
      {address && (
        <ListRow icon={MapPin} title={formatStreet(address)} subtitle={formatLocality(address)} />
      )}
      <ListRow
        leading={
          <Avatar
            uri={getPhotoUrl(chef.portraitPhotoId, 'thumbnail')}
            name={chef.displayName}
            size={20}
          />
        }
        title={chef.displayName}
        href={`/chefs/${chef.id}`}
      />
    </ListGroup>
  );
}
