import { addMilliseconds, HOUR_MS } from '../common/durations';

// These limits are elapsed time, not wall-clock time.
export const MIN_NOTICE_HOURS = 24;
export const FREE_CANCELLATION_HOURS = 48;
export const SET_OUT_LEAD_HOURS = 12;
export const MAX_ADVANCE_DAYS = 366;

/** The first moment at which the customer can no longer skip the visit. */
export function getFreeCancellationEnd(visitStartAt: Date): Date {
  return addMilliseconds(visitStartAt, -FREE_CANCELLATION_HOURS * HOUR_MS);
}

export function canCustomerSkip(visitStartAt: Date, now: Date): boolean {
  return now < getFreeCancellationEnd(visitStartAt);
}
