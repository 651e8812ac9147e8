import { getFirstName } from '@chef-hire/core/accounts/names';
import { formatInstant } from '@chef-hire/core/common/scalars';
import { formatCount } from '@chef-hire/core/common/text';
import { describeMove, listMoves, type AllowedMove } from '@chef-hire/core/engagements/moves';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { Role } from '@chef-hire/core/engagements/statuses';
import { listOrderPriceLines } from '@chef-hire/core/orders/totals';
import type { EngagementDetailRow } from './detail-query';
import { collectMoveFacts } from './move-facts';
import { presentBooking } from './present-booking';
import { presentOrder } from './present-order';
import { canSeeCard, canSeeCustomerAddress, canSeeDietaryData } from './visibility';

function getPaymentState(row: EngagementDetailRow): NonNullable<Engagement['payment']>['state'] {
  if (row.status === 'draft') return 'pending';
  if (row.capturedAt) return 'captured';
  return row.returnedTotal === row.total ? 'released' : 'held';
}

function presentPayment(row: EngagementDetailRow, role: Role): Engagement['payment'] {
  if (!row.attempt) return null;
  const { cardBrand, cardLastDigits } = canSeeCard(role)
    ? row.attempt
    : { cardBrand: '', cardLastDigits: '' };
  return { state: getPaymentState(row), cardBrand, cardLastDigits };
}

function listPriceLines({ order, booking, total }: EngagementDetailRow): Engagement['priceLines'] {
  if (order) return listOrderPriceLines(order);
  return booking ? [{ label: formatCount(booking.repeatWeeks, 'visit'), amount: total }] : [];
}

function listAllowedMoves(row: EngagementDetailRow, role: Role, now: Date): AllowedMove[] {
  const facts = collectMoveFacts(row, row.visits, now);
  return listMoves(row, role).map((move) => describeMove(move, row.kind, role, facts));
}

/** Shapes an engagement for one role, leaving out what that role must not see. */
export function presentEngagement(row: EngagementDetailRow, role: Role, now: Date): Engagement {
  const presentReason = (reason: string): string => (canSeeDietaryData(role) ? reason : '');
  const dietary = {
    note: row.dietaryNote,
    allergens: row.allergens,
    allergies: row.allergies,
    confirmedAt: row.allergiesConfirmedAt?.toISOString() ?? null,
  };

  return {
    id: row.id,
    kind: row.kind,
    shortCode: row.shortCode,
    viewerRole: role,
    status: row.status,
    sequence: row.sequence,
    revision: row.revision,
    deadlineAt: row.deadlineAt?.toISOString() ?? null,
    allowedMoves: listAllowedMoves(row, role, now),
    timeline: row.timeline.map((event) => ({
      ...event,
      reason: presentReason(event.reason),
      at: formatInstant(event.at),
    })),

    chef: { id: row.chefId, displayName: row.chefName, portraitPhotoId: row.portraitPhotoId },
    customer: {
      firstName: getFirstName(row.customerName),
      ratingAvg: row.customerRatingAvg,
      area: row.address ? `${row.address.city} ${row.address.postcode}`.trim() : '',
    },
    address: canSeeCustomerAddress(row, role, now) ? row.address : null,
    dietary: canSeeDietaryData(role) ? dietary : null,

    total: row.total,
    currency: row.currency,
    priceLines: listPriceLines(row),
    payment: presentPayment(row, role),
    refunds: row.refunds.map((refund) => ({
      ...refund,
      reason: presentReason(refund.reason),
      createdAt: formatInstant(refund.createdAt),
    })),
    refundTotal: row.refundTotal,
    isRefundPending: row.returnedTotal < row.refundTotal,

    order: presentOrder(row, role, now),
    booking: presentBooking(row, role, now),
  };
}
