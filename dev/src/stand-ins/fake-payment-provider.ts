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

/** One write, with the payment as that write left it. */
export interface LedgerEntry {
  idempotencyKey: string;
  payment: Payment;
  outcome: PaymentOutcome;
}

type WriteResult = Omit<LedgerEntry, 'idempotencyKey'>;

function approveWrite(payment: Payment): WriteResult {
  return { payment, outcome: { status: 'approved' } };
}

function declineWrite(payment: Payment, reason: string): WriteResult {
  return { payment, outcome: { status: 'declined', reason } };
}

/** Approves every card except `DECLINED_CARD_NUMBER`. */
export class FakePaymentProvider implements PaymentProvider {
  readonly ledger = {
    payments: {} as Record<string, Payment>,
    entries: new Map<string, LedgerEntry>(),
  };

  constructor(private readonly saveEntry?: (entry: LedgerEntry) => Promise<void>) {}

  async createPayment(
    total: number,
    _currency: string,
    options: WriteOptions,
  ): Promise<{ id: string }> {
    const { payment } = await this.writeOnce(options, () =>
      approveWrite({
        id: `fake_${randomUUID()}`,
        status: 'created',
        amount: total,
        refundedAmount: 0,
      }),
    );
    return { id: payment.id };
  }

  confirm(paymentId: string, options: WriteOptions & { card: Card }): Promise<PaymentOutcome> {
    return this.updatePayment(paymentId, options, (payment) => {
      if (payment.status !== 'created') {
        return declineWrite(payment, `The payment is already ${payment.status}.`);
      }
      if (options.card.number === DECLINED_CARD_NUMBER) {
        return declineWrite({ ...payment, status: 'declined' }, 'Your card was declined.');
      }
      return approveWrite({ ...payment, status: 'held' });
    });
  }

  capture(paymentId: string, options: WriteOptions): Promise<PaymentOutcome> {
    return this.updatePayment(paymentId, options, (payment) => {
      if (payment.status !== 'held') {
        return declineWrite(payment, `A ${payment.status} payment cannot be captured.`);
      }
      return approveWrite({ ...payment, status: 'captured' });
    });
  }

  refund(paymentId: string, options: WriteOptions & { amount?: number }): Promise<PaymentOutcome> {
    return this.updatePayment(paymentId, options, (payment) => {
      if (payment.status === 'held') return approveWrite({ ...payment, status: 'released' });
      if (payment.status !== 'captured') {
        return declineWrite(payment, `A ${payment.status} payment cannot be refunded.`);
      }

      const refundedAmount =
        options.amount === undefined ? payment.amount : payment.refundedAmount + options.amount;
      if (refundedAmount > payment.amount) {
        return declineWrite(payment, 'The refund exceeds what remains of the capture.');
      }
      return approveWrite({ ...payment, refundedAmount });
    });
  }

  getPayment(paymentId: string): Promise<Payment> {
    return Promise.resolve({ ...this.readPayment(paymentId) });
  }

  applyEntry(entry: LedgerEntry): void {
    this.ledger.entries.set(entry.idempotencyKey, entry);
    this.ledger.payments[entry.payment.id] = entry.payment;
  }

  private readPayment(paymentId: string): Payment {
    const payment = this.ledger.payments[paymentId];
    if (!payment) throw new Error(`Unknown paymentId: ${paymentId}`);
    return payment;
  }

  private async updatePayment(
    paymentId: string,
    options: WriteOptions,
    decideWrite: (payment: Payment) => WriteResult,
  ): Promise<PaymentOutcome> {
    const { outcome } = await this.writeOnce(options, () =>
      decideWrite(this.readPayment(paymentId)),
    );
    return outcome;
  }

  private async writeOnce(
    { idempotencyKey }: WriteOptions,
    decideWrite: () => WriteResult,
  ): Promise<LedgerEntry> {
    const earlierEntry = this.ledger.entries.get(idempotencyKey);
    if (earlierEntry) return earlierEntry;

    const entry = { idempotencyKey, ...decideWrite() };
    this.applyEntry(entry);
    await this.saveEntry?.(entry);
    return entry;
  }
}
