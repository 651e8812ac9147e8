import { describeOccasion } from '@chef-hire/core/bookings/descriptions';
import type { BookingDraft } from '@chef-hire/core/bookings/schemas';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { assertNoProblems, getDraftParties, saveDraft } from '../engagements';
import { quoteBooking } from './quote-booking';

function describeBooking(draft: BookingDraft): string {
  const occasion = describeOccasion(draft);
  return draft.repeatWeeks > 1 ? `${occasion}, ${draft.repeatWeeks} weeks` : occasion;
}

export async function saveBookingDraft(
  context: Context,
  customerId: string,
  id: string,
  draft: BookingDraft,
): Promise<void> {
  const { chefId, addressId, dietaryNote, ...request } = draft;
  const { chef, address } = await getDraftParties(context.db, { customerId, chefId, addressId });
  const { total, terms, problems } = await quoteBooking(
    context.db,
    { ...request, chef, venue: address },
    context.clock.now(),
  );

  await runTransaction(context, async (tx) => {
    await saveDraft(tx, {
      id,
      kind: 'booking',
      customerId,
      chefId,
      description: describeBooking(draft),
      total,
      address,
      dietaryNote,
    });
    // After saveDraft, which rejects a paid booking: its own visits would be reported as conflicts.
    assertNoProblems(problems);

    const columns = { ...request, ...terms, timeZone: address.timeZone };
    await tx.db
      .insertInto('bookings')
      .values({ engagementId: id, ...columns })
      .onConflict((conflict) => conflict.column('engagementId').doUpdateSet(columns))
      .execute();
  });
}
