import type { SkipRequest } from '@chef-hire/core/bookings/schemas';
import { formatVisitDate } from '@chef-hire/core/bookings/series';
import { findSkipRefusal } from '@chef-hire/core/bookings/skipping';
import { formatCount } from '@chef-hire/core/common/text';
import { getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, NotFoundError } from '../../platform/errors';
import { listVisits, markVisitsSkipped, type VisitRecord } from '../bookings';
import { notifyParty, publishChange, type EngagementAccess } from '../engagements';
import { applyMove, assertReasonGiven } from './apply-move';
import { refundUnserved } from './refund-engagement';

function formatDate({ startAt, timeZone }: VisitRecord): string {
  return formatVisitDate(getLocalDate(startAt, timeZone));
}

/** Visits that are already skipped are left out, so that a repeated request changes nothing. */
function selectVisitsToSkip(
  { engagement, role }: EngagementAccess,
  visits: VisitRecord[],
  weekNumbers: number[],
  now: Date,
): VisitRecord[] {
  const requestedVisits = visits.filter(({ weekNumber }) => weekNumbers.includes(weekNumber));
  if (requestedVisits.length < new Set(weekNumbers).size) throw new NotFoundError('visit');

  const visitsToSkip = requestedVisits.filter(({ status }) => status !== 'skipped');
  for (const visit of visitsToSkip) {
    const refusal = findSkipRefusal(engagement.status, visit, role, now);
    if (refusal) {
      throw new ConflictError('skip_not_allowed', refusal, {
        weekNumbers: `${formatDate(visit)}: ${refusal}`,
      });
    }
  }
  return visitsToSkip;
}

function notifyOfSkip(
  tx: Transaction,
  { engagement, role }: EngagementAccess,
  skippedVisits: VisitRecord[],
): void {
  const notice = {
    title: `${formatCount(skippedVisits.length, 'visit')} skipped`,
    body: `Booking ${engagement.shortCode} with ${engagement.chefName}. Skipped and refunded: ${skippedVisits.map(formatDate).join('; ')}.`,
    isImportant: true,
  };
  if (role !== 'customer') notifyParty(tx, engagement, engagement.customerId, notice);
  if (role !== 'chef') notifyParty(tx, engagement, engagement.chefUserId, notice);
}

/** Skips and refunds visits, and ends the booking when none is left. The caller holds the lock. */
export async function skipVisits(
  tx: Transaction,
  access: EngagementAccess,
  { weekNumbers, reason }: SkipRequest,
): Promise<void> {
  if (access.role === 'operator') assertReasonGiven(reason);
  let { engagement } = access;

  const visits = await listVisits(tx.db, engagement.id);
  const visitsToSkip = selectVisitsToSkip(access, visits, weekNumbers, tx.now);
  if (visitsToSkip.length === 0) return;

  await markVisitsSkipped(tx, engagement.id, weekNumbers);
  for (const visit of visitsToSkip) {
    engagement = await refundUnserved(
      tx,
      engagement,
      visit.visitPrice,
      [`Skipped ${formatDate(visit)}`, reason].filter(Boolean).join(': '),
    );
  }
  publishChange(tx, engagement);

  const plannedVisits = visits.filter(({ status }) => status === 'planned');
  if (visitsToSkip.length === plannedVisits.length) {
    await applyMove(tx, engagement, {
      action: 'cancel',
      actor: 'system',
      onBehalfOf: access.role,
      reason,
    });
    return;
  }

  const wasUnderWay = engagement.status !== 'confirmed' && visitsToSkip[0] === plannedVisits[0];
  if (wasUnderWay) {
    engagement = await applyMove(tx, engagement, {
      action: 'abort_visit',
      // The timeline tells a skipped visit from a finished one by this actor.
      actor: 'system',
      reason: reason || 'The visit was skipped.',
    });
  }
  notifyOfSkip(tx, { ...access, engagement }, visitsToSkip);
}
