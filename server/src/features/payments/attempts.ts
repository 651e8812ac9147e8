import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@chef-hire/core/common/durations';
import { getCardBrand } from '@chef-hire/core/payments/card';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { PaymentAttempts } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import { RateLimitError } from '../../platform/errors';
import type { Card } from '../../ports/payment-provider';

const ATTEMPT_TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_DECLINES_PER_HOUR = 8;

export type PaymentAttempt = Selectable<PaymentAttempts>;

export function listAttempts(db: Database, engagementId: string): Promise<PaymentAttempt[]> {
  return db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('engagementId', '=', engagementId)
    .execute();
}

export function listTimedOutAttempts(db: Database, now: Date): Promise<PaymentAttempt[]> {
  return db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('state', '=', sql.lit('pending'))
    .where('startedAt', '<=', addMilliseconds(now, -ATTEMPT_TIMEOUT_MS))
    .execute();
}

/** Pending attempts count as declines, so that parallel requests cannot try more cards. The caller holds the user's lock. */
export async function assertBelowDeclineLimit(tx: Transaction, customerId: string): Promise<void> {
  const { declineCount } = await tx.db
    .selectFrom('paymentAttempts')
    .select(({ fn }) => fn.countAll<number>().as('declineCount'))
    .where('customerId', '=', customerId)
    .where('startedAt', '>', addMilliseconds(tx.now, -HOUR_MS))
    .where(sql<boolean>`(is_declined or state = 'pending')`)
    .executeTakeFirstOrThrow();
  if (declineCount >= MAX_DECLINES_PER_HOUR)
    throw new RateLimitError('Too many cards were declined. Try again in an hour.', HOUR_MS);
}

export function insertAttempt(
  tx: Transaction,
  engagement: { id: string; customerId: string },
  card: Card,
): Promise<PaymentAttempt> {
  return tx.db
    .insertInto('paymentAttempts')
    .values({
      engagementId: engagement.id,
      customerId: engagement.customerId,
      cardBrand: getCardBrand(card.number),
      cardLastDigits: card.number.slice(-4),
      startedAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns false, and changes nothing, when the attempt has already been decided. */
export async function updatePendingAttempt(
  db: Database,
  attemptId: string,
  columns: Updateable<PaymentAttempts>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('paymentAttempts')
    .set(columns)
    .where('id', '=', attemptId)
    .where('state', '=', 'pending')
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}
