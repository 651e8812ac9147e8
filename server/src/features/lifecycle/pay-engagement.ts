import type { PaymentRequest } from '@chef-hire/core/payments/card';
import type { Context } from '../../platform/context';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import { ConflictError, PaymentError } from '../../platform/errors';
import type { Card } from '../../ports/payment-provider';
import { assertPaymentsConfigured, markAttemptSucceeded, placeHold, readCard } from '../payments';
import { abandonAttempt } from './abandon-attempt';
import { applyMove } from './apply-move';
import { startPayment, type StartedPayment } from './start-payment';

/** Returns false when the attempt timed out, or the chef was suspended, while the provider was answering. */
async function completePayment(
  tx: Transaction,
  { attempt, draft, answerPeriodStart }: StartedPayment,
): Promise<boolean> {
  if (!(await markAttemptSucceeded(tx, attempt.id))) return false;

  await applyMove(tx, draft, {
    action: 'pay',
    actor: 'system',
    answerPeriodStart: answerPeriodStart > tx.now ? answerPeriodStart : tx.now,
  });
  return true;
}

async function collectPayment(
  context: Context,
  payment: StartedPayment,
  card: Card,
): Promise<void> {
  const hold = await placeHold(context, payment, card);
  if (hold.status === 'held') {
    const isPaid = await runTransaction(context, (tx) => completePayment(tx, payment));
    if (isPaid) return;
  }

  if (hold.status === 'unknown') {
    throw new PaymentError(
      'payment_unconfirmed',
      "We couldn't confirm your payment. You won't be charged, and you can try again in two minutes.",
    );
  }
  await abandonAttempt(context, payment.attempt, { isDeclined: hold.status === 'declined' });
  if (hold.status === 'declined') {
    throw new PaymentError(
      'card_declined',
      `${hold.reason} Nothing was charged. Try another card.`,
    );
  }
  throw new PaymentError(
    'payment_failed',
    "Your payment didn't go through. You won't be charged. Try again.",
  );
}

/** Places the hold and moves the draft to paid or requested. Repeating it after success changes nothing. */
export async function payEngagement(
  context: Context,
  customerId: string,
  engagementId: string,
  { card: cardInput, revision, allergenMatchesConfirmed }: PaymentRequest,
): Promise<void> {
  assertPaymentsConfigured(context.payments);
  const card = readCard(cardInput, context.clock.now());

  const start = await runTransaction(context, (tx) =>
    startPayment(tx, { customerId, engagementId, card, revision, allergenMatchesConfirmed }),
  );
  if (start.status === 'changed') {
    throw new ConflictError(
      'draft_changed',
      'Something has changed, so nothing was charged. Check the details and pay again.',
      start.changes,
    );
  }
  if (start.status === 'started') await collectPayment(context, start, card);
}
