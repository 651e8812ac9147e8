import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { exportObject, exportRow, exportRows } from '../accounts';
import { matchParty } from './filters';

async function eraseCustomerData({ db }: Transaction, userId: string): Promise<void> {
  const engagementIds = db.selectFrom('engagements').select('id').where('customerId', '=', userId);
  await db
    .updateTable('engagements')
    .set({
      address: null,
      dietaryNote: '',
      allergens: [],
      allergies: '',
      allergiesConfirmedAt: null,
    })
    .where('customerId', '=', userId)
    .execute();
  await db
    .updateTable('statusEvents')
    .set({ reason: '' })
    .where('engagementId', 'in', engagementIds)
    .where('reason', '<>', '')
    .execute();
  await db
    .updateTable('refunds')
    .set({ reason: '' })
    .where('engagementId', 'in', engagementIds)
    .execute();
}

/** What a chef typed when declining or skipping, which can hold a contact or an illness. */
async function eraseChefReasons({ db }: Transaction, userId: string): Promise<void> {
  const engagementIds = db.selectFrom('engagements').select('id').where(matchParty(userId, 'chef'));
  await db
    .updateTable('statusEvents')
    .set({ reason: '' })
    .where('engagementId', 'in', engagementIds)
    .where('reason', '<>', '')
    // Skipping a visit that is under way returns the series to confirmed, with the skip's reason.
    .where((builder) => builder.or({ actor: 'chef', status: 'confirmed' }))
    .execute();
  await db
    .updateTable('refunds')
    .set({ reason: sql`split_part(reason, ': ', 1)` })
    .where('engagementId', 'in', engagementIds)
    .where('reason', 'like', 'Skipped %: %')
    .execute();
}

/** Erases the user's snapshots and free text on engagements. Amounts and statuses stay. */
export async function eraseEngagementData(tx: Transaction, userId: string): Promise<void> {
  await eraseCustomerData(tx, userId);
  await eraseChefReasons(tx, userId);
}

const EXPORTED_COLUMNS = [
  'engagements.id',
  'kind',
  'shortCode',
  'status',
  'sequence',
  'revision',
  'deadlineAt',
  'address',
  'currency',
  'total',
  'refundTotal',
] as const;

/** Correlates a subquery with the engagement that is being exported. */
const IS_OF_ENGAGEMENT = sql<boolean>`engagement_id = engagements.id`;

/** As `getPaymentState` computes it. */
const PAYMENT_STATE = sql`case
  when status = 'draft' then 'pending'
  when captured_at is not null then 'captured'
  when returned_total = total then 'released'
  else 'held'
end`;

function exportOrder(db: Database): RawBuilder<unknown> {
  const feeColumns = ['subtotal', 'deliveryFee', 'serviceFee', 'tip'] as const;
  const mealColumns = ['mealId', 'name', 'categoryName', 'unitPrice'] as const;
  const lines = exportRows(db.selectFrom('orderLines').where(IS_OF_ENGAGEMENT).orderBy('sort'), [
    'id',
    ...mealColumns,
    'quantity',
    'note',
    'containsAllergens',
    'mayContainAllergens',
  ]);
  return exportRow(
    db.selectFrom('orders').where(IS_OF_ENGAGEMENT),
    [...feeColumns, 'windowStartAt', 'etaAt', 'prepMinutes', 'travelMinutes', 'delayMinutes'],
    { lines },
  );
}

function exportBooking(db: Database): RawBuilder<unknown> {
  const rateColumns = ['hourlyRate', 'minHours', 'guestFee', 'includesIngredients'] as const;
  const sizeColumns = ['hours', 'guests', 'repeatWeeks'] as const;
  const visits = db.selectFrom('visits').where(IS_OF_ENGAGEMENT).orderBy('weekNumber');
  return exportRow(
    db.selectFrom('bookings').where(IS_OF_ENGAGEMENT),
    ['occasion', 'timeZone', 'menuWish', ...sizeColumns, ...rateColumns, 'visitPrice'],
    { visits: exportRows(visits, ['weekNumber', 'status', 'startAt', 'endAt']) },
  );
}

function exportMoneyFields(db: Database): Record<string, RawBuilder<unknown>> {
  const attempts = db.selectFrom('paymentAttempts').where(IS_OF_ENGAGEMENT);
  const liveAttempt = attempts.where('state', '<>', sql.lit('abandoned'));
  const failedAttempts = attempts.where('state', '=', 'abandoned').orderBy('startedAt');
  const refunds = db.selectFrom('refunds').where(IS_OF_ENGAGEMENT).orderBy('createdAt');
  return {
    payment: exportRow(liveAttempt, ['cardBrand', 'cardLastDigits'], { state: PAYMENT_STATE }),
    failedPayments: exportRows(failedAttempts, ['cardBrand', 'cardLastDigits', 'startedAt']),
    refunds: exportRows(refunds, ['id', 'amount', 'reason', 'createdAt']),
    isRefundPending: sql`returned_total < refund_total`,
  };
}

/** The user's orders and bookings as a customer: the stored fields of the API's `Engagement`. */
export function exportEngagementData(db: Database, userId: string): RawBuilder<unknown> {
  const engagements = db
    .selectFrom('engagements')
    .innerJoin('chefs', 'chefs.id', 'engagements.chefId')
    .where('customerId', '=', userId)
    .orderBy('engagements.createdAt');
  const events = db.selectFrom('statusEvents').where(IS_OF_ENGAGEMENT).orderBy('sequence');

  return exportRows(engagements, EXPORTED_COLUMNS, {
    chef: exportObject({
      id: sql.ref('chefId'),
      displayName: sql.ref('displayName'),
      portraitPhotoId: sql.ref('portraitPhotoId'),
    }),
    dietary: exportObject({
      note: sql.ref('dietaryNote'),
      allergens: sql.ref('allergens'),
      allergies: sql.ref('allergies'),
      confirmedAt: sql.ref('allergiesConfirmedAt'),
    }),
    timeline: exportRows(events, ['sequence', 'status', 'actor', 'reason', 'at']),
    order: exportOrder(db),
    booking: exportBooking(db),
    ...exportMoneyFields(db),
  });
}
