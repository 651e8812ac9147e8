import type { Engagement } from '@chef-hire/core/engagements/schemas';
import {
  formatEngagementTitle,
  formatItemCount,
  MoveButtons,
  StatusBadge,
} from '@chef-hire/kit/engagements';
import { useNow } from '@chef-hire/kit/format';
import { Card, Divider, Heading, Row, Stack, Text } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { useCarriedOrderIds } from '../inbox/inbox-queries';
import { describeSchedule } from '../ticket/ticket-texts';
import { AddressBlock } from './address-block';
import { DeliveryControls } from './delivery-controls';

export function DeliveryCard({ engagement }: { engagement: Engagement }): ReactNode {
  const { id, shortCode, status, chef, customer, address, order } = engagement;
  const now = useNow();
  const isPickedUp = useCarriedOrderIds().includes(id);
  if (!order) return null;

  return (
    <Card role="article" aria-label={formatEngagementTitle(engagement)}>
      <Stack gap={4}>
        <Row wrap justify="space-between">
          <Heading>{`${shortCode} · ${formatItemCount(order)}`}</Heading>
          <StatusBadge status={status} viewerRole="courier" />
        </Row>
        <Text bold>{describeSchedule(engagement, now)}</Text>
      </Stack>
      {order.pickupAddress && !isPickedUp && (
        <>
          <Divider />
          <AddressBlock label={`Pickup from ${chef.displayName}`} address={order.pickupAddress} />
        </>
      )}
      {address && (
        <>
          <Divider />
          <AddressBlock label={`Drop-off for ${customer.firstName}`} address={address} />
        </>
      )}
      <DeliveryControls engagement={engagement} />
      <MoveButtons engagement={engagement} />
    </Card>
  );
}
