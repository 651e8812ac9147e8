import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { BookingSummary } from '@chef-hire/kit/bookings';
import { formatEngagementTitle, MoveButtons, UnreadBadge } from '@chef-hire/kit/engagements';
import { formatPrice, useNow } from '@chef-hire/kit/format';
import { Card, Heading, Icon, Row, Stack, TitleBlock, Touchable } from '@chef-hire/kit/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { AddressBlock } from '../deliveries/address-block';
import { DeliveryControls } from '../deliveries/delivery-controls';
import { DietaryPanel } from '../ticket/dietary-panel';
import { OrderControls } from '../ticket/order-controls';
import { OrderLines } from '../ticket/order-lines';
import { ProgressBadge } from '../ticket/progress-badge';
import { describeCustomer, describeSchedule } from '../ticket/ticket-texts';
import { useCarriedOrderIds } from './inbox-queries';

export function InboxCard({ engagement }: { engagement: Engagement }): ReactNode {
  const { id, shortCode, status, total, currency, order, address } = engagement;
  const [allergiesConfirmed, setAllergiesConfirmed] = useState(false);
  const now = useNow();
  const isTravelling = useCarriedOrderIds().includes(id) || status === 'chef_en_route';

  return (
    <Card role="article" aria-label={formatEngagementTitle(engagement)}>
      <Touchable href={`/orders/${id}`}>
        <Stack gap={8}>
          <Row wrap justify="space-between">
            <Heading>{`${shortCode} · ${formatPrice(total, currency)}`}</Heading>
            <ProgressBadge engagement={engagement} />
          </Row>
          <Row>
            <TitleBlock
              title={describeSchedule(engagement, now)}
              subtitle={describeCustomer(engagement)}
            />
            <Icon icon={ChevronRight} size={18} color="muted" />
          </Row>
          <UnreadBadge engagementId={id} app="partner" />
        </Stack>
      </Touchable>
      <DietaryPanel
        engagement={engagement}
        isConfirmed={allergiesConfirmed}
        onConfirmedChange={setAllergiesConfirmed}
      />
      {order ? <OrderLines lines={order.lines} /> : <BookingSummary engagement={engagement} />}
      <OrderControls engagement={engagement} />
      {address && isTravelling && (
        <AddressBlock label={order ? 'Drop-off' : 'Venue'} address={address} />
      )}
      <DeliveryControls engagement={engagement} />
      <MoveButtons engagement={engagement} allergiesConfirmed={allergiesConfirmed} />
    </Card>
  );
}
