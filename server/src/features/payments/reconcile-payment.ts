import type { Selectable } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import type { ProviderWriteKind, ProviderWrites } from '../../platform/database/tables.gen';
import type { Payment, PaymentOutcome, PaymentProvider } from '../../ports/payment-provider';
import { hasTakenEffect, planWrite, type PaymentTarget } from './plan-write';
import { callProvider, UnknownOutcomeError } from './provider';

/** Each write takes three rounds: record, send and verify. A settlement needs two writes at most. */
const MAX_ROUND_COUNT = 12;

type ProviderWrite = Selectable<ProviderWrites>;

export class DeclinedWriteError extends Error {
  constructor(
    readonly kind: ProviderWriteKind,
    reason: string,
  ) {
    super(`The payment provider declined the ${kind}: ${reason}`);
  }
}

export function findLatestWrite(
  db: Database,
  engagementId: string,
): Promise<ProviderWrite | undefined> {
  return db
    .selectFrom('providerWrites')
    .selectAll()
    .where('engagementId', '=', engagementId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
}

function fetchPayment(context: Context, paymentId: string): Promise<Payment> {
  return callProvider(context, (provider) => provider.getPayment(paymentId));
}

function sendWrite(
  provider: PaymentProvider,
  { kind, providerPaymentId, amount, idempotencyKey }: ProviderWrite,
): Promise<PaymentOutcome> {
  switch (kind) {
    case 'capture':
      return provider.capture(providerPaymentId, { idempotencyKey });
    case 'release':
      return provider.refund(providerPaymentId, { idempotencyKey });
    case 'refund':
      return provider.refund(providerPaymentId, { idempotencyKey, amount });
  }
}

async function finishWrite(
  db: Database,
  write: ProviderWrite,
  state: PaymentOutcome['status'],
): Promise<void> {
  await db
    .updateTable('providerWrites')
    .set({ state })
    .where('engagementId', '=', write.engagementId)
    .where('sequence', '=', write.sequence)
    .execute();
}

/**
 * A write counts as approved only once the provider reports its effect. Until then it stays pending and is
 * repeated with its own key, so a provider whose reads lag can never cause a second refund.
 */
async function advanceWrite(context: Context, write: ProviderWrite): Promise<void> {
  // This is checked first because a key can expire, after which a repeat would move money again.
  if (hasTakenEffect(write, await fetchPayment(context, write.providerPaymentId))) {
    await finishWrite(context.db, write, 'approved');
    return;
  }
  const outcome = await callProvider(context, (provider) => sendWrite(provider, write));
  if (outcome.status === 'declined') {
    await finishWrite(context.db, write, 'declined');
    throw new DeclinedWriteError(write.kind, outcome.reason);
  }
}

/** Makes the calls that bring a payment to `target`, and returns its final state. Safe to run concurrently and to interrupt. */
export async function reconcilePayment(
  context: Context,
  engagementId: string,
  providerPaymentId: string,
  target: PaymentTarget,
): Promise<Payment> {
  const { db, clock } = context;
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const latestWrite = await findLatestWrite(db, engagementId);
    if (latestWrite?.state === 'pending') {
      await advanceWrite(context, latestWrite);
      continue;
    }

    const payment = await fetchPayment(context, providerPaymentId);
    const plannedWrite = planWrite(payment, target);
    if (!plannedWrite) return payment;

    // If another server has taken this sequence, `payment` may be stale and the plan is discarded.
    await db
      .insertInto('providerWrites')
      .values({
        ...plannedWrite,
        engagementId,
        providerPaymentId,
        sequence: (latestWrite?.sequence ?? 0) + 1,
        createdAt: clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  throw new UnknownOutcomeError(
    'The payment provider does not report the effect of an approved call.',
  );
}
