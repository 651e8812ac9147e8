import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { ConflictError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';

type PartyColumn = 'engagements.customerId' | 'engagements.chefId';

async function hasActiveEngagement(
  db: Database,
  column: PartyColumn,
  partyId: string,
): Promise<boolean> {
  const engagement = await db
    .selectFrom('engagements')
    .select('id')
    .where(column, '=', partyId)
    .where('paidAt', 'is not', null)
    .where('endedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return engagement !== undefined;
}

async function hasPendingPayment(
  db: Database,
  column: PartyColumn,
  partyId: string,
): Promise<boolean> {
  const attempt = await db
    .selectFrom('paymentAttempts')
    .innerJoin('engagements', 'engagements.id', 'paymentAttempts.engagementId')
    .select('paymentAttempts.id')
    .where('paymentAttempts.state', '=', sql.lit('pending'))
    .where(column, '=', partyId)
    .limit(1)
    .executeTakeFirst();
  return attempt !== undefined;
}

async function hasActiveDelivery(db: Database, authId: string): Promise<boolean> {
  const delivery = await db
    .selectFrom('couriers')
    .innerJoin('orders', 'orders.courierId', 'couriers.id')
    .innerJoin('engagements', 'engagements.id', 'orders.engagementId')
    .select('engagements.id')
    .where('couriers.authId', '=', authId)
    .where('engagements.endedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return delivery !== undefined;
}

/**
 * The user's and the chef's locks stop new payments, but a pending one can still succeed.
 * Pending payments are therefore read before active engagements, so that neither read misses it.
 */
export async function assertNoActiveWork(
  db: Database,
  { userId, authId }: Viewer,
  chefId: string | undefined,
): Promise<void> {
  if (await hasPendingPayment(db, 'engagements.customerId', userId))
    throw new ConflictError(
      'payment_pending',
      'A payment of yours is still in progress. Try again in two minutes.',
    );

  if (await hasActiveEngagement(db, 'engagements.customerId', userId))
    throw new ConflictError(
      'active_engagement',
      'You have an active order or booking. You can delete your account once it has ended.',
    );

  const isKitchenBusy =
    chefId !== undefined &&
    ((await hasPendingPayment(db, 'engagements.chefId', chefId)) ||
      (await hasActiveEngagement(db, 'engagements.chefId', chefId)));
  if (isKitchenBusy)
    throw new ConflictError(
      'active_kitchen',
      'Your kitchen has an active order or booking. Finish or decline it first.',
    );

  if (await hasActiveDelivery(db, authId))
    throw new ConflictError(
      'active_delivery',
      'A delivery is assigned to you. Finish it first, or ask the chef to reassign it.',
    );
}
