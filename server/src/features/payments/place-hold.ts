import type { Context } from '../../platform/context';
import type { Card } from '../../ports/payment-provider';
import { clearAbandonedAttempts } from './abandoned-holds';
import { updatePendingAttempt, type AttemptKey, type PaymentAttempt } from './attempts';
import { callProvider, UnknownOutcomeError } from './provider';
import { DeclinedWriteError } from './reconcile-payment';

export type HoldOutcome =
  | { status: 'held' }
  | { status: 'declined'; reason: string }
  /** No request is in flight, so the attempt can be abandoned now. */
  | { status: 'failed' }
  /** The request may still reach the provider, so the attempt must stay pending until it times out. */
  | { status: 'unknown' };

export interface HoldRequest {
  attempt: AttemptKey;
  earlierAttempts: PaymentAttempt[];
  total: number;
  currency: string;
}

function logProviderFailure({ logger }: Context, attempt: AttemptKey, error: unknown): void {
  if (!(error instanceof UnknownOutcomeError || error instanceof DeclinedWriteError)) throw error;
  logger.warn({ err: error, engagementId: attempt.engagementId }, 'Payment attempt failed');
}

/** Returns the provider's id once it is committed, or null when no hold may be requested. */
async function createPayment(
  context: Context,
  { attempt, earlierAttempts, total, currency }: HoldRequest,
): Promise<string | null> {
  try {
    // An engagement never has two live holds.
    await clearAbandonedAttempts(context, earlierAttempts);
    const { id } = await callProvider(context, (provider) =>
      provider.createPayment(total, currency, { idempotencyKey: `create-${attempt.id}` }),
    );
    return (await updatePendingAttempt(context.db, attempt.id, { providerPaymentId: id }))
      ? id
      : null;
  } catch (error) {
    logProviderFailure(context, attempt, error);
    return null;
  }
}

async function hasConfirmArrived(context: Context, paymentId: string): Promise<boolean> {
  const payment = await callProvider(context, (provider) => provider.getPayment(paymentId)).catch(
    () => null,
  );
  return payment !== null && payment.status !== 'created';
}

export async function placeHold(
  context: Context,
  request: HoldRequest,
  card: Card,
): Promise<HoldOutcome> {
  const paymentId = await createPayment(context, request);
  if (paymentId === null) return { status: 'failed' };

  try {
    const outcome = await callProvider(context, (provider) =>
      provider.confirm(paymentId, { card, idempotencyKey: `confirm-${request.attempt.id}` }),
    );
    return outcome.status === 'approved' ? { status: 'held' } : outcome;
  } catch (error) {
    logProviderFailure(context, request.attempt, error);
    return { status: (await hasConfirmArrived(context, paymentId)) ? 'failed' : 'unknown' };
  }
}
