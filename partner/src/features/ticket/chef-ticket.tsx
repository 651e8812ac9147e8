import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isServedStatus } from '@chef-hire/core/engagements/statuses';
import { getStatusLabel } from '@chef-hire/core/tracking/timeline-steps';
import { VisitList } from '@chef-hire/kit/bookings';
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
import { Destination, useIsTravelling } from '../deliveries/destination';
import { RateCustomerButton } from '../reviews/rate-customer-button';
import { DietaryPanel } from './dietary-panel';
import { OrderControls } from './order-controls';
import { printHtml } from './print-html';
import { ProgressBadge } from './progress-badge';
import { TicketContents } from './ticket-contents';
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

function PriceSection({ engagement }: TicketProps): ReactNode {
  const isPaidOrder = engagement.kind === 'order' && engagement.refundTotal === 0;
  return (
    <Section
      title="Price"
      description={isPaidOrder ? 'You earn all but the service fee.' : undefined}
    >
      <Card>
        <EngagementPriceLines engagement={engagement} />
        <RefundNotice engagement={engagement} />
      </Card>
    </Section>
  );
}

export function ChefTicket({ engagement }: TicketProps): ReactNode {
  const { id, status, viewerRole, allowedMoves } = engagement;
  const title = formatEngagementTitle(engagement);
  const [allergiesConfirmed, setAllergiesConfirmed] = useState(false);
  useAnnouncement(`${title}: ${getStatusLabel(status, viewerRole)}`);

  const isTravelling = useIsTravelling(engagement);
  const destinationCard = engagement.address && (
    <Card>
      <Destination engagement={engagement} />
    </Card>
  );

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
            {isTravelling && destinationCard}
            <DietaryPanel
              engagement={engagement}
              isConfirmed={allergiesConfirmed}
              onConfirmedChange={setAllergiesConfirmed}
            />
            <Card>
              <TicketContents engagement={engagement} showsAllergens />
            </Card>
            <OrderControls engagement={engagement} />
            <MessageButton engagement={engagement} />
            {!isTravelling && destinationCard}
          </>
        }
        right={
          <>
            <VisitList engagement={engagement} />
            <Section title="Timeline">
              <Card>
                <Timeline engagement={engagement} />
              </Card>
            </Section>
            <PriceSection engagement={engagement} />
            <HelpLinks engagement={engagement} />
          </>
        }
      />
    </Screen>
  );
}
