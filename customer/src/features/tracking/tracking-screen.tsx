import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isServedStatus, STATUS_LABELS } from '@chef-hire/core/engagements/statuses';
import { BookingSummary, VisitList } from '@chef-hire/kit/bookings';
import { QueryScreen } from '@chef-hire/kit/data';
import { CourierMap } from '@chef-hire/kit/device/map';
import {
  formatEngagementTitle,
  MoveButtons,
  RefundNotice,
  Timeline,
  useEngagement,
} from '@chef-hire/kit/engagements';
import { useNow } from '@chef-hire/kit/format';
import { HelpLinks, MessageButton } from '@chef-hire/kit/messages';
import { ProblemReports } from '@chef-hire/kit/problems';
import { Button, Heading, Screen, Skeleton, Stack, Text, useAnnouncement } from '@chef-hire/kit/ui';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { describeProgress } from './describe-progress';
import { TrackingDetails } from './tracking-details';
import { AllergyNotice, DelayNotice } from './tracking-notices';

function Headline({ engagement }: { engagement: Engagement }): ReactNode {
  const { headline, detail } = describeProgress(engagement, useNow());
  return (
    <Stack gap={4}>
      <Heading level={1} size="large">
        {headline}
      </Heading>
      <Text color="muted">{detail}</Text>
    </Stack>
  );
}

function Tracking({ engagement }: { engagement: Engagement }): ReactNode {
  const { id, status, order, booking, address } = engagement;
  const title = formatEngagementTitle(engagement);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  useAnnouncement(`${title}: ${STATUS_LABELS[status]}`);

  const map = status === 'out_for_delivery' && order && address && !hasMapFailed && (
    <CourierMap
      destination={address}
      courierPosition={order.courierPosition}
      onLoadError={() => setHasMapFailed(true)}
    />
  );

  return (
    <Screen
      title={title}
      backHref="/orders"
      hero={map}
      footer={<MessageButton engagement={engagement} />}
    >
      <Headline engagement={engagement} />
      {isServedStatus(status) && (
        <Button icon={Star} label="Rate and review" href={`/orders/${id}/review`} />
      )}
      <DelayNotice engagement={engagement} />
      <RefundNotice engagement={engagement} />
      <AllergyNotice engagement={engagement} />
      <ProblemReports engagementId={id} />
      {booking && <VisitList engagement={engagement} />}
      <Timeline engagement={engagement} />
      {booking && <BookingSummary engagement={engagement} />}
      <TrackingDetails engagement={engagement} />
      <MoveButtons engagement={engagement} />
      <HelpLinks engagement={engagement} />
    </Screen>
  );
}

function TrackingSkeleton(): ReactNode {
  return (
    <Stack gap={16}>
      <Skeleton width="65%" height={32} />
      <Skeleton width="85%" />
      <Skeleton height={180} />
      <Skeleton height={120} />
    </Stack>
  );
}

export function TrackingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen
      query={useEngagement(id)}
      title="Tracking"
      backHref="/orders"
      skeleton={<TrackingSkeleton />}
    >
      {(engagement) => {
        if (engagement.viewerRole !== 'customer') return <Redirect href="/orders" />;
        if (engagement.status === 'draft') return <Redirect href={`/checkout/${id}`} />;
        return <Tracking engagement={engagement} />;
      }}
    </QueryScreen>
  );
}
