import type { InferResult } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import { selectEngagementRecords } from './engagement-record';

/** Everything about an engagement, in one statement. Timestamps inside the JSON columns arrive as text. */
export function selectEngagementDetails(db: Database) {
  return selectEngagementRecords(db)
    .innerJoin('users as customers', 'customers.id', 'engagements.customerId')
    .select((builder) => [
      'chefs.portraitPhotoId',
      'chefs.kitchenAddress',
      'customers.name as customerName',
      'customers.ratingAvg as customerRatingAvg',
      jsonArrayFrom(
        builder
          .selectFrom('statusEvents')
          .select(['statusEvents.sequence', 'statusEvents.status', 'actor', 'reason', 'at'])
          .whereRef('engagementId', '=', 'engagements.id')
          .orderBy('statusEvents.sequence'),
      ).as('timeline'),
      jsonArrayFrom(
        builder
          .selectFrom('refunds')
          .select(['refunds.id', 'amount', 'reason', 'refunds.createdAt'])
          .whereRef('engagementId', '=', 'engagements.id')
          .orderBy('refunds.createdAt'),
      ).as('refunds'),
      jsonObjectFrom(
        builder
          .selectFrom('paymentAttempts')
          .select(['state', 'cardBrand', 'cardLastDigits'])
          .whereRef('engagementId', '=', 'engagements.id')
          .where('state', '<>', 'abandoned'),
      ).as('attempt'),
      jsonObjectFrom(
        builder
          .selectFrom('orders')
          .leftJoin('couriers', 'couriers.id', 'orders.courierId')
          .selectAll('orders')
          .select('couriers.name as courierName')
          .whereRef('engagementId', '=', 'engagements.id'),
      ).as('order'),
      jsonArrayFrom(
        builder
          .selectFrom('orderLines')
          .selectAll('orderLines')
          .whereRef('engagementId', '=', 'engagements.id')
          .orderBy('sort'),
      ).as('lines'),
      jsonObjectFrom(
        builder
          .selectFrom('bookings')
          .selectAll('bookings')
          .whereRef('engagementId', '=', 'engagements.id'),
      ).as('booking'),
      jsonArrayFrom(
        builder
          .selectFrom('visits')
          .select(['weekNumber', 'visits.status', 'startAt', 'endAt'])
          .whereRef('engagementId', '=', 'engagements.id')
          .orderBy('weekNumber'),
      ).as('visits'),
    ]);
}

export type EngagementDetailRow = InferResult<ReturnType<typeof selectEngagementDetails>>[number];
