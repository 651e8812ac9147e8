import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';

/** Erases the snapshots and free text on a customer's engagements. Amounts and statuses stay. */
export async function eraseEngagementData({ db }: Transaction, userId: string): Promise<void> {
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

/** Correlates a subquery with the engagement that is being exported. */
const ENGAGEMENT_ID = sql.ref<string>('engagements.id');

function exportOrder(db: Database): RawBuilder<unknown> {
  const lines = db
    .selectFrom('orderLines')
    .select(['name', 'unitPrice', 'quantity', 'note', 'containsAllergens', 'mayContainAllergens'])
    .where('engagementId', '=', ENGAGEMENT_ID)
    .orderBy('sort');
  return jsonObjectFrom(
    db
      .selectFrom('orders')
      .select(['subtotal', 'deliveryFee', 'serviceFee', 'tip', 'windowStartAt'])
      .select(jsonArrayFrom(lines).as('lines'))
      .where('engagementId', '=', ENGAGEMENT_ID),
  );
}

function exportBooking(db: Database): RawBuilder<unknown> {
  const visits = db
    .selectFrom('visits')
    .select(['weekNumber', 'status', 'startAt', 'endAt'])
    .where('engagementId', '=', ENGAGEMENT_ID)
    .orderBy('weekNumber');
  return jsonObjectFrom(
    db
      .selectFrom('bookings')
      .selectAll()
      .select(jsonArrayFrom(visits).as('visits'))
      .where('engagementId', '=', ENGAGEMENT_ID),
  );
}

/** The user's orders and bookings as a customer. */
export function exportEngagementData(db: Database, userId: string): RawBuilder<unknown> {
  const timeline = db
    .selectFrom('statusEvents')
    .select(['status', 'actor', 'reason', 'at'])
    .where('engagementId', '=', ENGAGEMENT_ID)
    .orderBy('sequence');
  const paymentAttempts = db
    .selectFrom('paymentAttempts')
    .select(['state', 'cardBrand', 'cardLastDigits', 'startedAt'])
    .where('engagementId', '=', ENGAGEMENT_ID);
  const refunds = db
    .selectFrom('refunds')
    .select(['amount', 'reason', 'createdAt'])
    .where('engagementId', '=', ENGAGEMENT_ID);

  return jsonArrayFrom(
    db
      .selectFrom('engagements')
      .innerJoin('chefs', 'chefs.id', 'engagements.chefId')
      .select([
        'engagements.id',
        'shortCode',
        'status',
        'total',
        'currency',
        'displayName as chefName',
      ])
      .select(['address', 'dietaryNote', 'allergens', 'allergies', 'allergiesConfirmedAt'])
      .select([
        exportOrder(db).as('order'),
        exportBooking(db).as('booking'),
        jsonArrayFrom(timeline).as('timeline'),
        jsonArrayFrom(paymentAttempts).as('paymentAttempts'),
        jsonArrayFrom(refunds).as('refunds'),
      ])
      .where('customerId', '=', userId)
      .orderBy('engagements.createdAt'),
  );
}
