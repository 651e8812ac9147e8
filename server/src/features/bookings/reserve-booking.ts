import { addTravelBuffer } from '@chef-hire/core/bookings/availability';
import type { VisitSlot } from '@chef-hire/core/bookings/series';
import type { Transaction } from '../../platform/database/transaction';
import type { ChefTerms } from '../chefs';
import { assertNoProblems, type DraftRecheck, type PayableDraft } from '../engagements';
import { quoteBooking, type BookingTerms } from './quote-booking';

const RATE_NAMES = ['hourlyRate', 'minHours', 'guestFee'] as const;

async function reserveSlots(
  { db }: Transaction,
  engagementId: string,
  chef: ChefTerms,
  slots: VisitSlot[],
): Promise<void> {
  const visits = slots.map((slot) => ({
    engagementId,
    chefId: chef.id,
    weekNumber: slot.weekNumber,
    startAt: new Date(slot.startMs),
    endAt: new Date(slot.endMs),
    busyUntil: new Date(addTravelBuffer(slot, chef.travelBufferMinutes).endMs),
  }));
  await db.insertInto('visits').values(visits).execute();
}

/** Terms can change while the total does not, as with a lower rate and a longer minimum. */
function listTermChanges(previous: BookingTerms, current: BookingTerms): DraftRecheck['changes'] {
  const changes: DraftRecheck['changes'] = {};
  if (RATE_NAMES.some((name) => previous[name] !== current[name])) {
    changes.rates = "The chef's rates have changed.";
  }
  if (previous.includesIngredients !== current.includesIngredients) {
    changes.includesIngredients = current.includesIngredients
      ? 'Ingredients are now included in the price.'
      : 'Ingredients are no longer included in the price.';
  }
  return changes;
}

/**
 * Prices the draft again, and throws if it can no longer be booked. The caller holds the chef's lock,
 * without which two overlapping series would deadlock on the exclusion constraint.
 */
export async function recheckBooking(
  tx: Transaction,
  draft: PayableDraft,
  chef: ChefTerms,
): Promise<DraftRecheck> {
  const booking = await tx.db
    .selectFrom('bookings')
    .selectAll()
    .where('engagementId', '=', draft.id)
    .executeTakeFirstOrThrow();
  const { total, terms, slots, problems } = await quoteBooking(
    tx.db,
    { ...booking, chef, venue: draft.address },
    tx.now,
  );
  assertNoProblems(problems);

  return {
    total,
    changes: listTermChanges(booking, terms),
    allergenDeclarations: [],
    async saveChanges() {
      await tx.db.updateTable('bookings').set(terms).where('engagementId', '=', draft.id).execute();
    },
    reserveCapacity: () => reserveSlots(tx, draft.id, chef, slots),
  };
}

export async function releaseSlots({ db }: Transaction, engagementId: string): Promise<void> {
  await db.deleteFrom('visits').where('engagementId', '=', engagementId).execute();
}
