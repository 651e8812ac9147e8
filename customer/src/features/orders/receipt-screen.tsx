import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isFinalStatus } from '@chef-hire/core/engagements/statuses';
import { formatEngagementTitle, RefundNotice, StatusBadge } from '@chef-hire/kit/engagements';
import { formatDateWithYear } from '@chef-hire/kit/format';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { Heading, ListRow, Row, Screen, Stack, Text } from '@chef-hire/kit/ui';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { BillCard } from './bill-card';
import { EngagementDetails } from './engagement-details';
import { OrderAgainButton } from './order-again-button';
import { PaidEngagementScreen } from './paid-engagement-screen';

const PAYMENT_STATE_LABELS: Record<NonNullable<Engagement['payment']>['state'], string> = {
  pending: 'Being processed',
  held: 'On hold, not charged',
  captured: 'Charged',
  released: 'Not charged',
};

function ReceiptHeader({ engagement }: { engagement: Engagement }): ReactNode {
  const { chef, status, timeline } = engagement;
  const paidAt = timeline[0]?.at;
  return (
    <Row gap={12}>
      <ChefAvatar chef={chef} size={56} />
      <Stack gap={4} grow>
        <Heading>{chef.displayName}</Heading>
        <Row wrap>
          <StatusBadge status={status} />
          {paidAt !== undefined && (
            <Text size="small" color="muted">
              {formatDateWithYear(paidAt)}
            </Text>
          )}
        </Row>
      </Stack>
    </Row>
  );
}

function Receipt({ engagement }: { engagement: Engagement }): ReactNode {
  const { id, status, order, payment } = engagement;
  return (
    <Screen
      title="Receipt"
      subtitle={formatEngagementTitle(engagement)}
      backHref={`/orders/${id}`}
      footer={order && isFinalStatus(status) && <OrderAgainButton orderId={id} />}
    >
      <ReceiptHeader engagement={engagement} />
      <BillCard engagement={engagement} />
      <RefundNotice engagement={engagement} />
      <EngagementDetails engagement={engagement}>
        {payment && (
          <ListRow
            icon={CreditCard}
            title={`${payment.cardBrand} ending in ${payment.cardLastDigits}`}
            subtitle={PAYMENT_STATE_LABELS[payment.state]}
          />
        )}
      </EngagementDetails>
    </Screen>
  );
}

export function ReceiptScreen(): ReactNode {
  return (
    <PaidEngagementScreen title="Receipt">
      {(engagement) => <Receipt engagement={engagement} />}
    </PaidEngagementScreen>
  );
}
