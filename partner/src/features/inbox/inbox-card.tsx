import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { formatEngagementTitle, MoveButtons, UnreadBadge } from '@chef-hire/kit/engagements';
import { useNow } from '@chef-hire/kit/format';
import { Card, Heading, Icon, Row, Stack, TitleBlock, Touchable } from '@chef-hire/kit/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { Destination, useIsTravelling } from '../deliveries/destination';
import { DietaryPanel } from '../ticket/dietary-panel';
import { OrderControls } from '../ticket/order-controls';
import { ProgressBadge } from '../ticket/progress-badge';
import { TicketContents } from '../ticket/ticket-contents';
import { describeCustomer, describeSchedule, formatCodeAndTotal } from '../ticket/ticket-texts';

export function InboxCard({ engagement }: { engagement: Engagement }): ReactNode {
  const { id, status } = engagement;
  const [allergiesConfirmed, setAllergiesConfirmed] = useState(false);
  const now = useNow();
  const isTravelling = useIsTravelling(engagement);

  return (
    <Card role="article" aria-label={formatEngagementTitle(engagement)}>
      <Touchable href={`/orders/${id}`}>
        <Stack gap={8}>
          <Row wrap justify="space-between">
            <Heading>{formatCodeAndTotal(engagement)}</Heading>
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
      {status !== 'out_for_delivery' && (
        <>
          <DietaryPanel
            engagement={engagement}
            isConfirmed={allergiesConfirmed}
            onConfirmedChange={setAllergiesConfirmed}
          />
          <TicketContents engagement={engagement} />
        </>
      )}
      {isTravelling && <Destination engagement={engagement} />}
      <OrderControls engagement={engagement} />
      <MoveButtons engagement={engagement} allergiesConfirmed={allergiesConfirmed} />
    </Card>
  );
}
