import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isFinalStatus, isServedStatus, STATUS_LABELS } from '@chef-hire/core/engagements/statuses';
import { CourierMap } from '@chef-hire/kit/device/map';
import { formatEngagementTitle, RefundNotice, Timeline } from '@chef-hire/kit/engagements';
import { useNow } from '@chef-hire/kit/format';
import { MessageButton } from '@chef-hire/kit/messages';
import { ProblemReports } from '@chef-hire/kit/problems';
import { useOwnReview } from '@chef-hire/kit/reviews';
import {
  Button,
  Columns,
  Heading,
  Row,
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
import { RepeatButton } from '../orders/repeat-button';
import { describeProgress } from './describe-progress';
import { FoodBanner, useBannerHeight } from './food-banner';
import { TrackingDetails } from './tracking-details';
import { AllergyNotice, DelayNotice } from './tracking-notices';

interface ProgressProps {
  engagement: Engagement;
  hasMap: boolean;
}

function hasEndedEarly({ status }: Engagement): boolean {
  return isFinalStatus(status) && !isServedStatus(status);
}

/** The map replaces the screen's title, so the headline then becomes its first heading. */
function Headline({ engagement, hasMap }: ProgressProps): ReactNode {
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
      grow
      icon={Star}
      variant={hasReview ? 'secondary' : 'primary'}
      label={hasReview ? 'Your review' : 'Rate and review'}
      href={`/orders/${engagementId}/review`}
    />
  );
}

function FinalActions({ engagement }: { engagement: Engagement }): ReactNode {
  const { id, status } = engagement;
  return (
    <Row wrap>
      {isServedStatus(status) ? (
        <ReviewButton engagementId={id} />
      ) : (
        <Button grow label="Find another chef" onPress={openDiscover} />
      )}
      {status !== 'declined' && <RepeatButton engagement={engagement} />}
    </Row>
  );
}

function Progress({ engagement, hasMap }: ProgressProps): ReactNode {
  const { id, status } = engagement;
  return (
    <>
      {!hasMap && !hasEndedEarly(engagement) && <FoodBanner engagement={engagement} />}
      <Headline engagement={engagement} hasMap={hasMap} />
      {isFinalStatus(status) && <FinalActions engagement={engagement} />}
      <DelayNotice engagement={engagement} />
      <RefundNotice engagement={engagement} />
      <AllergyNotice engagement={engagement} />
      <Timeline engagement={engagement} />
      <ProblemReports engagementId={id} />
    </>
  );
}

function Tracking({ engagement }: { engagement: Engagement }): ReactNode {
  const { status, order, address } = engagement;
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
      // Remounting scrolls from the Cancel button back to the headline and the refund.
      key={String(hasEndedEarly(engagement))}
      title={title}
      backHref="/orders"
      width="wide"
      hero={map}
      footer={<MessageButton engagement={engagement} />}
    >
      <Columns
        left={<Progress engagement={engagement} hasMap={Boolean(map)} />}
        right={<TrackingDetails engagement={engagement} />}
      />
    </Screen>
  );
}

function TrackingSkeleton(): ReactNode {
  return (
    <Columns
      left={
        <>
          <Skeleton height={useBannerHeight()} />
          <Skeleton width="65%" height={32} />
          <Skeleton width="85%" />
          <Skeleton height={180} />
        </>
      }
      right={<Skeleton height={180} />}
    />
  );
}

export function TrackingScreen(): ReactNode {
  return (
    <PaidEngagementScreen title="Tracking" width="wide" skeleton={<TrackingSkeleton />}>
      {(engagement) => <Tracking engagement={engagement} />}
    </PaidEngagementScreen>
  );
}
