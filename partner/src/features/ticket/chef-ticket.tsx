import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isServedStatus } from '@chef-hire/core/engagements/statuses';
import { getStatusLabel } from '@chef-hire/core/tracking/timeline-steps';
import { BookingSummary, VisitList } from '@chef-hire/kit/bookings';
import {
  formatEngagementTitle,
  MoveButtons,
  RefundNotice,
  Timeline,
} from '@chef-hire/kit/engagements';
import { formatPrice, useNow } from '@chef-hire/kit/format';
import { HelpLinks, MessageButton } from '@chef-hire/kit/messages';
import { ProblemReports } from '@chef-hire/kit/problems';
import {
  Button,
  Card,
  IconButton,
  ListGroup,
  PriceLines,
  Row,
  Screen,
  Section,
  showToast,
  Stack,
  Text,
  useAnnouncement,
} from '@chef-hire/kit/ui';
import Printer from 'lucide-react-native/icons/printer';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { AddressBlock } from '../deliveries/address-block';
import { DeliveryControls } from '../deliveries/delivery-controls';
import { CourierRow } from './courier-row';
import { DelayRow } from './delay-row';
import { DietaryPanel } from './dietary-panel';
import { OrderLines } from './order-lines';
import { printHtml } from './print-html';
import { ProgressBadge } from './progress-badge';
import { renderTicketHtml } from './ticket-html';
import { describeCustomer, describeSchedule } from './ticket-texts';

interface TicketProps {
  engagement: Engagement;
}

function printTicket(engagement: Engagement): void {
  printHtml(renderTicketHtml(engagement)).catch(() =>
    showToast("We couldn't print this ticket. Try again.", { isError: true }),
  );
}

function Overview({ engagement }: TicketProps): ReactNode {
  return (
    <Stack gap={4}>
      <Row wrap justify="space-between">
        <Text size="large" bold>
          {describeSchedule(engagement, useNow())}
        </Text>
        <ProgressBadge engagement={engagement} />
      </Row>
      <Text size="small" color="muted">
        {describeCustomer(engagement)}
      </Text>
    </Stack>
  );
}

function OrderSettings({ engagement: { id, order } }: TicketProps): ReactNode {
  if (!order?.canReportDelay && !order?.canAssignCourier) return null;
  return (
    <ListGroup>
      {order.canReportDelay && <DelayRow orderId={id} delayMinutes={order.delayMinutes} />}
      {order.canAssignCourier && <CourierRow orderId={id} courier={order.courier} />}
    </ListGroup>
  );
}

function Destination({ engagement }: TicketProps): ReactNode {
  if (!engagement.address) return null;
  return (
    <Card>
      <AddressBlock label={engagement.order ? 'Drop-off' : 'Venue'} address={engagement.address} />
      <DeliveryControls engagement={engagement} />
    </Card>
  );
}

function Price({ engagement }: TicketProps): ReactNode {
  const { priceLines, total, currency } = engagement;
  return (
    <Section title="Price">
      <PriceLines
        lines={priceLines.map(({ label, amount }) => ({
          label,
          value: formatPrice(amount, currency),
        }))}
        total={{ label: 'Total', value: formatPrice(total, currency) }}
      />
      <RefundNotice engagement={engagement} />
    </Section>
  );
}

export function ChefTicket({ engagement }: TicketProps): ReactNode {
  const { id, status, viewerRole, order, booking, allowedMoves } = engagement;
  const title = formatEngagementTitle(engagement);
  const [allergiesConfirmed, setAllergiesConfirmed] = useState(false);
  useAnnouncement(`${title}: ${getStatusLabel(status, viewerRole)}`);

  return (
    <Screen
      title={title}
      backHref="/orders"
      headerAction={
        <IconButton icon={Printer} label="Print ticket" onPress={() => printTicket(engagement)} />
      }
      footer={
        allowedMoves.length > 0 && (
          <MoveButtons engagement={engagement} allergiesConfirmed={allergiesConfirmed} />
        )
      }
    >
      <Overview engagement={engagement} />
      {isServedStatus(status) && (
        <Button icon={Star} label="Rate the customer" href={`/orders/${id}/review`} />
      )}
      <ProblemReports engagementId={id} />
      <DietaryPanel
        engagement={engagement}
        isConfirmed={allergiesConfirmed}
        onConfirmedChange={setAllergiesConfirmed}
      />
      <Card>
        {order ? (
          <OrderLines lines={order.lines} showsAllergens />
        ) : (
          <BookingSummary engagement={engagement} />
        )}
      </Card>
      <MessageButton engagement={engagement} />
      <OrderSettings engagement={engagement} />
      <Destination engagement={engagement} />
      {booking && <VisitList engagement={engagement} />}
      <Section title="Timeline">
        <Timeline engagement={engagement} />
      </Section>
      <Price engagement={engagement} />
      <HelpLinks engagement={engagement} />
    </Screen>
  );
}
