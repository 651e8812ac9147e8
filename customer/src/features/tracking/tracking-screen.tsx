import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isServedStatus, STATUS_LABELS } from '@chef-hire/core/engagements/statuses';
import { BookingSummary, VisitList } from '@chef-hire/kit/bookings';
import { CourierMap } from '@chef-hire/kit/device/map';
import {
  formatEngagementTitle,
  MoveButtons,
  RefundNotice,
  Timeline,
} from '@chef-hire/kit/engagements';
import { useNow } from '@chef-hire/kit/format';
import { HelpLinks, MessageButton } from '@chef-hire/kit/messages';
import { ProblemReports } from '@chef-hire/kit/problems';
import { useOwnReview } from '@chef-hire/kit/reviews';
import {
  Button,
  Card,
  Heading,
  Screen,
  Skeleton,
  Stack,
  Text,
  useAnnouncement,
} from '@chef-hire/kit/ui';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { openDiscover } from '../discover/open-discover';
import { PaidEngagementScreen } from '../orders/paid-engagement-screen';
import { describeProgress } from './describe-progress';
import { TrackingDetails } from './tracking-details';
import { AllergyNotice, DelayNotice } from './tracking-notices';

/** The map replaces the screen's title, so the headline then becomes its first heading. */
function Headline({ engagement, hasMap }: { engagement: Engagement; hasMap: boolean }): ReactNode {
  const { headline, detail } = describeProgress(engagement, useNow());
  return (
    <Stack gap={4}>
      <Heading level={hasMap ? 1 : 2} size="large">
        {headline}
      </Heading>
      <Text color="muted">{detail}</Text>
      {hasMap && !engagement.order?.courierPosition && (
        <Text size="small" color="muted">
          Your courier is not on the map yet.
        </Text>
      )}
    </Stack>
  );
}

function ReviewButton({ engagementId }: { engagementId: string }): ReactNode {
  const hasReview = Boolean(useOwnReview(engagementId).data?.review);
  return (
    <Button
      icon={Star}
      variant={hasReview ? 'secondary' : 'primary'}
      label={hasReview ? 'Your review' : 'Rate and review'}
      href={`/orders/${engagementId}/review`}
    />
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
      <Headline engagement={engagement} hasMap={Boolean(map)} />
      {isServedStatus(status) && <ReviewButton engagementId={id} />}
      {status === 'declined' && <Button label="Find another chef" onPress={openDiscover} />}
      <DelayNotice engagement={engagement} />
      <RefundNotice engagement={engagement} />
      <AllergyNotice engagement={engagement} />
      <ProblemReports engagementId={id} />
      <Timeline engagement={engagement} />
      {booking && (
        <>
          <VisitList engagement={engagement} />
          <Card>
            <BookingSummary engagement={engagement} />
          </Card>
        </>
      )}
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
  return (
    <PaidEngagementScreen title="Tracking" skeleton={<TrackingSkeleton />}>
      {(engagement) => <Tracking engagement={engagement} />}
    </PaidEngagementScreen>
  );
}
