import type { ProviderWriteKind } from '../../platform/database/tables.gen';
import type { Payment } from '../../ports/payment-provider';

/** What should have happened to a payment. */
export interface PaymentTarget {
  shouldCapture: boolean;
  refundTotal: number;
}

export interface PlannedWrite {
  kind: ProviderWriteKind;
  amount: number;
  refundedBefore: number;
}

/** The next call that brings `payment` closer to `target`. A partial refund always follows a full capture. */
export function planWrite(payment: Payment, target: PaymentTarget): PlannedWrite | null {
  const { status, amount, refundedAmount: refundedBefore } = payment;
  if (status === 'held' && target.refundTotal >= amount) {
    return { kind: 'release', amount, refundedBefore };
  }
  if (status === 'held' && target.shouldCapture) return { kind: 'capture', amount, refundedBefore };

  const missingRefund = Math.min(target.refundTotal, amount) - refundedBefore;
  return status === 'captured' && missingRefund > 0
    ? { kind: 'refund', amount: missingRefund, refundedBefore }
    : null;
}

export function hasTakenEffect(write: PlannedWrite, payment: Payment): boolean {
  switch (write.kind) {
    case 'capture':
      return payment.status === 'captured';
    case 'release':
      return payment.status === 'released';
    case 'refund':
      return payment.refundedAmount >= write.refundedBefore + write.amount;
  }
}
