import { randomUUID } from 'node:crypto';
import type {
  Card,
  Payment,
  PaymentOutcome,
  PaymentProvider,
  WriteOptions,
} from '@chef-hire/server/ports/payment-provider';

export const APPROVED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';

const APPROVED: PaymentOutcome = { status: 'approved' };

export interface Ledger {
  payments: Record<string, Payment>;
  resultsByIdempotencyKey: Record<string, unknown>;
}

function createDecline(reason: string): PaymentOutcome {
  return { status: 'declined', reason };
}

/** Approves every card except `DECLINED_CARD_NUMBER`. */
export class FakePaymentProvider implements PaymentProvider {
  constructor(
    readonly ledger: Ledger = { payments: {}, resultsByIdempotencyKey: {} },
    private readonly saveLedger?: (ledger: Ledger) => void,
  ) {}

  createPayment(total: number, _currency: string, options: WriteOptions): Promise<{ id: string }> {
    const result = this.writeOnce(options, () => {
      const id = `fake_${randomUUID()}`;
      this.ledger.payments[id] = { id, status: 'created', amount: total, refundedAmount: 0 };
      return { id };
    });
    return Promise.resolve(result);
  }

  async confirm(
    paymentId: string,
    options: WriteOptions & { card: Card },
  ): Promise<PaymentOutcome> {
    const payment = await this.findPayment(paymentId);
    return this.writeOnce(options, () => {
      if (payment.status !== 'created')
        return createDecline(`The payment is already ${payment.status}.`);
      if (options.card.number === DECLINED_CARD_NUMBER) {
        payment.status = 'declined';
        return createDecline('Your card was declined.');
      }
      payment.status = 'held';
      return APPROVED;
    });
  }

  async capture(paymentId: string, options: WriteOptions): Promise<PaymentOutcome> {
    const payment = await this.findPayment(paymentId);
    return this.writeOnce(options, () => {
      if (payment.status !== 'held')
        return createDecline(`A ${payment.status} payment cannot be captured.`);
      payment.status = 'captured';
      return APPROVED;
    });
  }

  async refund(
    paymentId: string,
    options: WriteOptions & { amount?: number },
  ): Promise<PaymentOutcome> {
    const payment = await this.findPayment(paymentId);
    return this.writeOnce(options, () => {
      if (payment.status === 'held') {
        payment.status = 'released';
        return APPROVED;
      }
      if (payment.status !== 'captured')
        return createDecline(`A ${payment.status} payment cannot be refunded.`);

      const remainingAmount = payment.amount - payment.refundedAmount;
      const amount = options.amount ?? remainingAmount;
      if (amount > remainingAmount)
        return createDecline('The refund exceeds what remains of the capture.');
      payment.refundedAmount += amount;
      return APPROVED;
    });
  }

  async getPayment(paymentId: string): Promise<Payment> {
    return { ...(await this.findPayment(paymentId)) };
  }

  private findPayment(paymentId: string): Promise<Payment> {
    const payment = this.ledger.payments[paymentId];
    return payment
      ? Promise.resolve(payment)
      : Promise.reject(new Error(`Unknown paymentId: ${paymentId}`));
  }

  private writeOnce<Result>({ idempotencyKey }: WriteOptions, applyWrite: () => Result): Result {
    const results = this.ledger.resultsByIdempotencyKey;
    results[idempotencyKey] ??= applyWrite();
    this.saveLedger?.(this.ledger);
    return results[idempotencyKey] as Result;
  }
}
