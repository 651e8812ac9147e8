import type { Visit } from '@chef-hire/core/bookings/schemas';
import { FREE_CANCELLATION_HOURS } from '@chef-hire/core/bookings/time-limits';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { formatDate, formatDateTime, formatTimeRange } from '../format';
import { Badge, Button, Row, Stack, Text } from '../ui';

interface VisitRowProps {
  engagement: Engagement;
  visit: Visit;
  timeZone: string;
  isInSeries: boolean;
  isNext: boolean;
  /** The chef has set out for this visit. */
  isInProgress: boolean;
  onSkip: () => void;
}

/** The customer's right to cancel a planned visit. The other roles have no deadline. */
function describeDeadline({ engagement, visit, timeZone, isInSeries }: VisitRowProps): string {
  const answerDeadline = engagement.deadlineAt;
  if (answerDeadline !== null && visit.freeCancellationEndsAt < answerDeadline) {
    return 'Free to cancel until the chef confirms';
  }
  if (answerDeadline === null && !visit.canSkip) {
    return `Can't be cancelled in the last ${FREE_CANCELLATION_HOURS} hours`;
  }
  const deadline = formatDateTime(visit.freeCancellationEndsAt, timeZone);
  return `Free to ${isInSeries ? 'skip' : 'cancel'} before ${deadline}`;
}

export function VisitRow(props: VisitRowProps): ReactNode {
  const { engagement, visit, timeZone, isInSeries, isNext, isInProgress, onSkip } = props;
  const date = formatDate(visit.startAt, timeZone);
  const isSkipped = visit.status === 'skipped';
  const isBookingCancelled = ['cancelled', 'declined'].includes(engagement.status);
  const hasDeadline =
    visit.status === 'planned' && !isInProgress && engagement.viewerRole === 'customer';

  return (
    <Row role="group" aria-label={`Visit on ${date}`} gap={12} paddingVertical={12}>
      <Stack gap={0} grow>
        <Row wrap>
          <Text
            bold
            color={isSkipped ? 'muted' : 'text'}
            decoration={isSkipped ? 'line-through' : undefined}
          >
            {date}
          </Text>
          {isInSeries && isNext && (
            <Badge label={isInProgress ? 'Now' : 'Next visit'} tone="caution" />
          )}
        </Row>
        {isNext && (
          <Text size="small">{formatTimeRange(visit.startAt, visit.endAt, timeZone)}</Text>
        )}
        {hasDeadline && (
          <Text size="small" color="muted">
            {describeDeadline(props)}
          </Text>
        )}
      </Stack>
      {visit.status === 'done' && <Badge label="Done" tone="good" icon={Check} />}
      {isSkipped && <Badge label={isBookingCancelled ? 'Cancelled' : 'Skipped'} />}
      {isInSeries && visit.canSkip && (
        <Button
          variant="outline"
          size="small"
          label="Skip"
          accessibilityLabel={`Skip ${date}`}
          onPress={onSkip}
        />
      )}
    </Row>
  );
}
