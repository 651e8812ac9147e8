import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import type { Context } from '../../platform/context';
import type { PaymentAttempt } from './attempts';
import type { PaymentTarget } from './plan-write';
import { reconcilePayment } from './reconcile-payment';

/** How long a lost `confirm` request is assumed to be able to reach the provider. */
const LATE_HOLD_WINDOW_MS = 7 * DAY_MS;

const KEEP_NOTHING: PaymentTarget = { shouldCapture: false, refundTotal: Infinity };

/** Releases any hold of the abandoned attempts. `mayHoldLater` is true if one of them has to be checked again. */
export async function clearAbandonedAttempts(
  context: Context,
  attempts: PaymentAttempt[],
): Promise<{ mayHoldLater: boolean }> {
  let mayHoldLater = false;
  for (const { id, engagementId, state, isCleared, providerPaymentId, startedAt } of attempts) {
    if (state !== 'abandoned' || isCleared || providerPaymentId === null) continue;

    const payment = await reconcilePayment(context, engagementId, providerPaymentId, KEEP_NOTHING);
    if (
      payment.status === 'created' &&
      context.clock.now() < addMilliseconds(startedAt, LATE_HOLD_WINDOW_MS)
    ) {
      mayHoldLater = true;
    } else {
      await context.db
        .updateTable('paymentAttempts')
        .set({ isCleared: true })
        .where('id', '=', id)
        .execute();
    }
  }
  return { mayHoldLater };
}
