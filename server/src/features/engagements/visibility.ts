import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import type { Role } from '@chef-hire/core/engagements/statuses';
import type { EngagementRecord } from './engagement-record';

/** From acceptance until a day after the end. */
function isWithinServicePeriod({ acceptedAt, endedAt }: EngagementRecord, now: Date): boolean {
  return acceptedAt !== null && (endedAt === null || now < addMilliseconds(endedAt, DAY_MS));
}

export function canSeeCustomerAddress(
  engagement: EngagementRecord,
  role: Role,
  now: Date,
): boolean {
  return role === 'customer' || role === 'operator' || isWithinServicePeriod(engagement, now);
}

export function canSeeKitchenAddress(engagement: EngagementRecord, role: Role, now: Date): boolean {
  return (
    role === 'chef' ||
    role === 'operator' ||
    (role === 'courier' && isWithinServicePeriod(engagement, now))
  );
}

/** Also covers notes and reasons, since any free text can mention an allergy. */
export function canSeeDietaryData(role: Role): boolean {
  return role !== 'courier';
}

export function canSeeCard(role: Role): boolean {
  return role === 'customer' || role === 'operator';
}
