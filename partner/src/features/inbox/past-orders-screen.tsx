import type { EngagementSummary } from '@chef-hire/core/engagements/schemas';
import { PagedList } from '@chef-hire/kit/data';
import { StatusBadge, UnreadBadge, useEngagementList } from '@chef-hire/kit/engagements';
import { formatDateTime } from '@chef-hire/kit/format';
import { Card, EmptyState, Heading, Row, Screen, Text } from '@chef-hire/kit/ui';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { formatCodeAndTotal } from '../ticket/ticket-texts';

function PastOrderCard({ summary }: { summary: EngagementSummary }): ReactNode {
  return (
    <Card href={`/orders/${summary.id}`} gap={4}>
      <Row wrap justify="space-between">
        <Heading>{formatCodeAndTotal(summary)}</Heading>
        <StatusBadge status={summary.status} viewerRole="chef" />
      </Row>
      <Text numberOfLines={2}>{summary.description}</Text>
      <Text size="small" color="muted">
        {formatDateTime(summary.scheduledAt ?? summary.paidAt, summary.timeZone ?? undefined)}
      </Text>
      <UnreadBadge engagementId={summary.id} app="partner" />
    </Card>
  );
}

export function PastOrdersScreen(): ReactNode {
  return (
    <Screen title="Past orders" backHref="/orders" width="wide" isScrollable={false}>
      <PagedList
        query={useEngagementList({ role: 'chef', state: 'past' })}
        getKey={(summary) => summary.id}
        renderItem={(summary) => <PastOrderCard summary={summary} />}
        desktopColumnCount={2}
        empty={
          <EmptyState
            icon={Archive}
            title="No past orders yet"
            message="Orders and bookings move here once they end."
          />
        }
      />
    </Screen>
  );
}
