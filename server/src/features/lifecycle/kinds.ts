import type { Action } from '@chef-hire/core/engagements/move-tables';
import type { EngagementKind } from '@chef-hire/core/engagements/statuses';
import { getNextOpenTime } from '@chef-hire/core/hours/opening';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import {
  followBookingMove,
  listVisits,
  recheckBooking,
  releaseSlots,
  type VisitRecord,
} from '../bookings';
import type { ChefTerms } from '../chefs';
import type { DraftRecheck, PayableDraft } from '../engagements';
import { followOrderMove, recheckOrder, releasePortions } from '../orders';

interface KindOperations {
  recheckDraft(tx: Transaction, draft: PayableDraft, chef: ChefTerms): Promise<DraftRecheck>;
  /** Undoes `reserveCapacity` after a payment that did not succeed. */
  releaseCapacity(tx: Transaction, engagementId: string): Promise<void>;
  /** When the chef's time to answer starts to run. */
  getAnswerPeriodStart(chef: ChefTerms, now: Date): Date;
  listVisits(db: Database, engagementId: string): Promise<VisitRecord[]>;
  followMove(tx: Transaction, engagementId: string, action: Action): Promise<void>;
}

/** All that the lifecycle does differently for an order and for a booking. */
export const OPERATIONS_BY_KIND: Record<EngagementKind, KindOperations> = {
  order: {
    recheckDraft: recheckOrder,
    releaseCapacity: releasePortions,
    getAnswerPeriodStart: (chef, now) => getNextOpenTime(chef, now) ?? now,
    listVisits: () => Promise.resolve([]),
    followMove: followOrderMove,
  },
  booking: {
    recheckDraft: recheckBooking,
    releaseCapacity: releaseSlots,
    getAnswerPeriodStart: (_chef, now) => now,
    listVisits,
    followMove: followBookingMove,
  },
};
