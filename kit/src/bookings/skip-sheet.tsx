import type { BookingDetails, SkipRequest, Visit } from '@chef-hire/core/bookings/schemas';
import { formatCount } from '@chef-hire/core/common/text';
import { reasonSchema } from '@chef-hire/core/engagements/moves';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { ReasonField, requiredReasonSchema } from '../engagements';
import { formatDate, formatPrice } from '../format';
import { FormSheet, useAppForm } from '../forms';
import { PriceLines, Text } from '../ui';

const optionalReasonSchema = z.object({ reason: reasonSchema });

interface SkipSheetProps {
  engagement: Engagement;
  booking: BookingDetails;
  visits: Visit[];
  sendSkip: (request: SkipRequest) => Promise<unknown>;
  onClose: () => void;
}

function describeRemainingVisits(booking: BookingDetails, weekNumbers: number[]): string {
  const remainingCount = booking.visits.filter(
    ({ status, weekNumber }) => status === 'planned' && !weekNumbers.includes(weekNumber),
  ).length;
  if (remainingCount === 0) return 'This ends the booking.';
  return `${formatCount(remainingCount, 'other visit stays', 'other visits stay')} booked.`;
}

/** Shows the refund for `visits`, and skips them once the user confirms. */
export function SkipSheet({
  engagement,
  booking,
  visits,
  sendSkip,
  onClose,
}: SkipSheetProps): ReactNode {
  const { viewerRole, currency, total, refundTotal } = engagement;
  const weekNumbers = visits.map(({ weekNumber }) => weekNumber);
  const form = useAppForm({
    schema: viewerRole === 'operator' ? requiredReasonSchema : optionalReasonSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await sendSkip({ weekNumbers, reason });
      onClose();
    },
  });

  const actionLabel = visits.length === 1 ? 'Skip this visit' : `Cancel ${visits.length} visits`;
  // An operator's earlier refund can leave less than the price of the visits.
  const refundAmount = Math.min(booking.visitPrice * visits.length, total - refundTotal);

  return (
    <FormSheet
      form={form}
      title={`${actionLabel}?`}
      submitButton={{ label: actionLabel, variant: 'danger' }}
      onClose={onClose}
    >
      <PriceLines
        lines={visits.map(({ startAt }) => ({
          label: formatDate(startAt, booking.timeZone),
          value: formatPrice(booking.visitPrice, currency),
        }))}
        total={{
          label: viewerRole === 'customer' ? 'Your refund' : "The customer's refund",
          value: formatPrice(refundAmount, currency),
        }}
      />
      <Text color="muted">
        {describeRemainingVisits(booking, weekNumbers)} You can&apos;t undo this.
      </Text>
      {viewerRole !== 'customer' && <ReasonField form={form} viewerRole={viewerRole} />}
    </FormSheet>
  );
}
