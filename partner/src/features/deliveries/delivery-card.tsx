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
import { describeSchedule } from '../ticket/ticket-texts';
import { AddressBlock } from './address-block';
import { Destination } from './destination';

export function DeliveryCard({ engagement }: { engagement: Engagement }): ReactNode {
  const { shortCode, status, chef, address, order } = engagement;
  const now = useNow();
  const isPickedUp = status === 'out_for_delivery' || status === 'delivered';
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
      {address && <Divider />}
      <Destination engagement={engagement} />
      <MoveButtons engagement={engagement} />
    </Card>
  );
}
