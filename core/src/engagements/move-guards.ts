import {
  canCustomerSkip,
  FREE_CANCELLATION_HOURS,
  SET_OUT_LEAD_HOURS,
} from '../bookings/time-limits';
import { HOUR_MS } from '../common/durations';

/** What the move tables need to know, besides the status. */
export interface MoveFacts {
  now: Date;
  isCaptured: boolean;
  hasAllergies: boolean;
  /** Earliest first. An order has none. */
  plannedVisitStarts: readonly Date[];
  hasDoneVisit: boolean;
}

/** Returns why a move is not possible yet, in words for the user, or null if it is possible. */
export type MoveGuard = (facts: MoveFacts) => string | null;

export const requireCapture: MoveGuard = ({ isCaptured }) =>
  isCaptured ? null : 'Waiting for the payment to go through.';

export const requireFreeCancellation: MoveGuard = ({ now, plannedVisitStarts }) =>
  plannedVisitStarts.every((startAt) => canCustomerSkip(startAt, now))
    ? null
    : `A visit can't be cancelled in the last ${FREE_CANCELLATION_HOURS} hours before it starts.`;

export const requireImminentVisit: MoveGuard = ({ now, plannedVisitStarts }) =>
  plannedVisitStarts.some(
    (startAt) => startAt.getTime() - now.getTime() <= SET_OUT_LEAD_HOURS * HOUR_MS,
  )
    ? null
    : `You can set out from ${SET_OUT_LEAD_HOURS} hours before the visit.`;
