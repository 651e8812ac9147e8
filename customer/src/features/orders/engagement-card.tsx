import type { EngagementSummary } from '@chef-hire/core/engagements/schemas';
import { isFinalStatus } from '@chef-hire/core/engagements/statuses';
import { formatTimestamp, StatusBadge, UnreadBadge } from '@chef-hire/kit/engagements';
import { formatDateTime, formatDateWithYear, formatPrice } from '@chef-hire/kit/format';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { Button, Card, Heading, Row, Stack, Text, Touchable } from '@chef-hire/kit/ui';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { RepeatButton } from './repeat-button';
import { StatusProgress } from './status-progress';

function describeSchedule(
  { kind, status, paidAt, scheduledAt, timeZone }: EngagementSummary,
  now: Date,
): string {
  const addressTimeZone = timeZone ?? undefined;
  if (scheduledAt === null || isFinalStatus(status)) {
    return formatDateWithYear(scheduledAt ?? paidAt, addressTimeZone);
  }
  return kind === 'order'
    ? `Expected ${formatTimestamp(scheduledAt, now, addressTimeZone)}`
    : formatDateTime(scheduledAt, addressTimeZone);
}

function PastActions({ engagement }: { engagement: EngagementSummary }): ReactNode {
  const { id, isReviewable, reviewStars } = engagement;
  return (
    <Row wrap>
      {isReviewable && (
        <Button
          grow
          size="small"
          variant="outline"
          icon={Star}
          label={reviewStars === null ? 'Review' : `Rated ${reviewStars}`}
          href={`/orders/${id}/review`}
        />
      )}
      <RepeatButton engagement={engagement} size="small" />
    </Row>
  );
}

interface EngagementCardProps {
  engagement: EngagementSummary;
  now: Date;
}

export function EngagementCard({ engagement, now }: EngagementCardProps): ReactNode {
  const { id, chef, status, description, total, currency } = engagement;
  return (
    <Card role="article" aria-label={chef.displayName}>
      <Touchable href={`/orders/${id}`}>
        <Stack gap={8}>
          <Row gap={12}>
            <ChefAvatar chef={chef} />
            <Stack gap={0} grow>
              <Heading numberOfLines={2}>{chef.displayName}</Heading>
              <Text size="small" color="muted">
                {describeSchedule(engagement, now)}
              </Text>
            </Stack>
          </Row>
          <Text numberOfLines={2}>{description}</Text>
          <StatusProgress status={status} />
          <Row>
            <Row wrap gap={4} grow>
              <StatusBadge status={status} />
              <UnreadBadge engagementId={id} />
            </Row>
            <Text bold>{formatPrice(total, currency)}</Text>
          </Row>
        </Stack>
      </Touchable>
      {isFinalStatus(status) && <PastActions key={id} engagement={engagement} />}
    </Card>
  );
}
