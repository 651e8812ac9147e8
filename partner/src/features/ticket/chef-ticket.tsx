import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isServedStatus } from '@chef-hire/core/engagements/statuses';
import { getStatusLabel } from '@chef-hire/core/tracking/timeline-steps';
import { BookingSummary, VisitList } from '@chef-hire/kit/bookings';
import {
  EngagementPriceLines,
  formatEngagementTitle,
  MoveButtons,
  RefundNotice,
  Timeline,
} from '@chef-hire/kit/engagements';
import { useNow } from '@chef-hire/kit/format';
import { HelpLinks, MessageButton } from '@chef-hire/kit/messages';
import { ProblemReports } from '@chef-hire/kit/problems';
import {
  Card,
  Columns,
  IconButton,
  Row,
  Screen,
  Section,
  showToast,
  Stack,
  Text,
  useAnnouncement,
} from '@chef-hire/kit/ui';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { AddressBlock } from '../deliveries/address-block';
import { DeliveryControls } from '../deliveries/delivery-controls';
import { RateCustomerButton } from '../reviews/rate-customer-button';
import { DietaryPanel } from './dietary-panel';
import { OrderControls } from './order-controls';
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

function Contents({ engagement }: TicketProps): ReactNode {
  const { order } = engagement;
  return (
    <Card>
      {order ? (
        <OrderLines lines={order.lines} showsAllergens />
      ) : (
        <BookingSummary engagement={engagement} />
      )}
    </Card>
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

export function ChefTicket({ engagement }: TicketProps): ReactNode {
  const { id, status, viewerRole, allowedMoves } = engagement;
  const title = formatEngagementTitle(engagement);
  const [allergiesConfirmed, setAllergiesConfirmed] = useState(false);
  useAnnouncement(`${title}: ${getStatusLabel(status, viewerRole)}`);

  function renderMainAction(): ReactNode {
    if (isServedStatus(status)) return <RateCustomerButton engagementId={id} />;
    if (allowedMoves.length === 0) return null;
    return <MoveButtons engagement={engagement} allergiesConfirmed={allergiesConfirmed} />;
  }

  return (
    <Screen
      title={title}
      backHref="/orders"
      width="wide"
      headerAction={
        <IconButton icon={Printer} label="Print ticket" onPress={() => printTicket(engagement)} />
      }
      footer={renderMainAction()}
    >
      <Columns
        left={
          <>
            <Overview engagement={engagement} />
            <ProblemReports engagementId={id} />
            <DietaryPanel
              engagement={engagement}
              isConfirmed={allergiesConfirmed}
              onConfirmedChange={setAllergiesConfirmed}
            />
            <Contents engagement={engagement} />
            <OrderControls engagement={engagement} />
            <MessageButton engagement={engagement} />
            <Destination engagement={engagement} />
          </>
        }
        right={
          <>
            <VisitList engagement={engagement} />
            <Section title="Timeline">
              <Timeline engagement={engagement} />
            </Section>
            <Section title="Price">
              <EngagementPriceLines engagement={engagement} />
              <RefundNotice engagement={engagement} />
            </Section>
            <HelpLinks engagement={engagement} />
          </>
        }
      />
    </Screen>
  );
}
