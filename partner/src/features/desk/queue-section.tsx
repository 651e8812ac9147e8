import type { QueueItem } from '@chef-hire/core/operations/queue';
import { PagedList } from '@chef-hire/kit/data';
import { formatEngagementTitle, formatTimestamp } from '@chef-hire/kit/engagements';
import { useNow } from '@chef-hire/kit/format';
import { Badge, Card, EmptyState, Row, Text } from '@chef-hire/kit/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { useQueue } from './desk-queries';

const KIND_BADGES: Record<QueueItem['kind'], ComponentProps<typeof Badge>> = {
  allergic_reaction: { label: 'Allergic reaction', tone: 'danger', icon: TriangleAlert },
  problem: { label: 'Reported problem', tone: 'caution', icon: MessageSquareWarning },
  overdue: { label: 'Overdue', tone: 'caution', icon: Clock },
  failed_payment: { label: 'Failed refund or charge', tone: 'caution', icon: CreditCard },
  reported_review: { label: 'Reported review', icon: Flag },
};

function getItemHref({ kind, id, engagement }: QueueItem): string {
  return kind === 'reported_review' ? `/desk/reviews/${id}` : `/desk/engagements/${engagement.id}`;
}

function QueueCard({ item }: { item: QueueItem }): ReactNode {
  const time = formatTimestamp(item.waitingSince, useNow());
  return (
    <Card href={getItemHref(item)} gap={8}>
      <Row wrap justify="space-between">
        <Badge {...KIND_BADGES[item.kind]} />
        <Text size="small" color="muted">
          {item.kind === 'overdue' ? `Due ${time}` : time}
        </Text>
      </Row>
      <Text
        bold
        numberOfLines={2}
      >{`${formatEngagementTitle(item.engagement)} · ${item.chefName}`}</Text>
      {item.detail !== '' && (
        <Text color="muted" numberOfLines={2}>
          {item.detail}
        </Text>
      )}
    </Card>
  );
}

export function QueueSection(): ReactNode {
  return (
    <PagedList
      query={useQueue()}
      getKey={({ kind, id }) => `${kind}-${id}`}
      renderItem={(item) => <QueueCard item={item} />}
      empty={
        <EmptyState
          icon={CircleCheck}
          title="Nothing needs you"
          message="Reported problems, overdue orders, failed refunds and reported reviews appear here."
        />
      }
    />
  );
}
