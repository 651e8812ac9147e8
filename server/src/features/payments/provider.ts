import { SECOND_MS } from '@chef-hire/core/common/durations';
import pTimeout from 'p-timeout';
import type { Context } from '../../platform/context';
import { ConflictError } from '../../platform/errors';
import type { PaymentProvider } from '../../ports/payment-provider';

const PROVIDER_TIMEOUT_MS = 20 * SECOND_MS;

/** The provider threw or timed out, so the call may or may not have taken effect. */
export class UnknownOutcomeError extends Error {}

export function assertPaymentsConfigured(
  provider: PaymentProvider | null,
): asserts provider is PaymentProvider {
  if (!provider) throw new ConflictError('payments_not_configured', 'Payments are not set up yet.');
}

/** Only the type of the provider's error is kept, because its text and properties can quote the card. */
export async function callProvider<Result>(
  context: Context,
  sendRequest: (provider: PaymentProvider) => Promise<Result>,
): Promise<Result> {
  const provider = context.payments;
  assertPaymentsConfigured(provider);
  try {
    return await pTimeout(sendRequest(provider), { milliseconds: PROVIDER_TIMEOUT_MS });
  } catch (error) {
    throw new UnknownOutcomeError(
      `The payment provider did not answer (${error instanceof Error ? error.name : typeof error}).`,
    );
  }
}
