import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@chef-hire/core/common/durations';
import { getCardBrand } from '@chef-hire/core/payments/card';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { PaymentAttempts } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import { RateLimitError } from '../../platform/errors';
import type { Card } from '../../ports/payment-provider';

const ATTEMPT_TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_DECLINES_PER_HOUR = 8;

export type PaymentAttempt = Selectable<PaymentAttempts>;
export type AttemptKey = Pick<PaymentAttempt, 'id' | 'engagementId'>;

const selectAttempts = precompileQuery(
  (db, { engagementId }: Placeholders<{ engagementId: string }>) =>
    db.selectFrom('paymentAttempts').selectAll().where('engagementId', '=', engagementId),
);

export function listAttempts(db: Database, engagementId: string): Promise<PaymentAttempt[]> {
  return selectAttempts(db, { engagementId });
}

export function listTimedOutAttempts(db: Database, now: Date): Promise<PaymentAttempt[]> {
  return db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('state', '=', sql.lit('pending'))
    .where('startedAt', '<=', addMilliseconds(now, -ATTEMPT_TIMEOUT_MS))
    .execute();
}

type NewAttempt = Pick<
  PaymentAttempt,
  'engagementId' | 'customerId' | 'cardBrand' | 'cardLastDigits' | 'startedAt'
>;

/** Pending attempts count as declines, so that parallel requests cannot try more cards. */
const insertAttemptRow = precompileQuery((db, row: Placeholders<NewAttempt>) =>
  db
    .insertInto('paymentAttempts')
    .values(row)
    .returning(['id', 'engagementId'])
    .returning(
      sql<number>`(
      select count(*) from payment_attempts
      where customer_id = ${row.customerId} and started_at > (select ${row.startedAt}::timestamptz - interval '1 hour')
        and (is_declined or state = 'pending')
    )`.as('recentDeclineCount'),
    ),
);

/** Throws past the limit on declines, which rolls the transaction back. The caller holds the user's lock. */
export async function insertAttempt(
  tx: Transaction,
  engagement: { id: string; customerId: string },
  card: Card,
): Promise<AttemptKey> {
  const [attempt] = await insertAttemptRow(tx.db, {
    engagementId: engagement.id,
    customerId: engagement.customerId,
    cardBrand: getCardBrand(card.number),
    cardLastDigits: card.number.slice(-4),
    startedAt: tx.now,
  });
  if (attempt && attempt.recentDeclineCount < MAX_DECLINES_PER_HOUR) return attempt;
  throw new RateLimitError('Too many cards were declined. Try again in an hour.', HOUR_MS);
}

type AttemptChanges = Partial<
  Pick<PaymentAttempt, 'state' | 'providerPaymentId' | 'isDeclined' | 'isCleared'>
>;

const updateIfPending = precompileQuery(
  (db, { id, ...changes }: Placeholders<AttemptChanges & { id: string }>) =>
    db
      .updateTable('paymentAttempts')
      .set(changes)
      .where('id', '=', id)
      .where('state', '=', 'pending')
      .returning('id'),
);

/** Returns false, and changes nothing, when the attempt has already been decided. */
export async function updatePendingAttempt(
  db: Database,
  attemptId: string,
  changes: AttemptChanges,
): Promise<boolean> {
  const updatedRows = await updateIfPending(db, { id: attemptId, ...changes });
  return updatedRows.length > 0;
}

/** The subqueries run from the inside out, which keeps the lock order: chef, engagement, attempt. */
const succeedIfPending = precompileQuery(
  (_db, { attemptId }: Placeholders<{ attemptId: string }>) => sql`
    update payment_attempts set state = 'succeeded'
    where id = ${attemptId} and state = 'pending' and exists (
      select from engagements
      where id = engagement_id and (select active from chefs where id = chef_id for share)
      for no key update
    )
    returning id
  `,
);

/**
 * Returns false, and changes nothing, when the attempt has already been decided or the chef is suspended.
 * Otherwise the engagement is locked, and the chef stays active, until the transaction ends.
 */
export async function markAttemptSucceeded(tx: Transaction, attemptId: string): Promise<boolean> {
  const updatedRows = await succeedIfPending(tx.db, { attemptId });
  return updatedRows.length > 0;
}
