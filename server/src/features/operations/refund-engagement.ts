import { isolateText } from '@chef-hire/core/common/isolate-text';
import { formatCount } from '@chef-hire/core/common/text';
import { formatMoney } from '@chef-hire/core/money/format-money';
import {
  computeRefund,
  type LineTarget,
  type RefundBasis,
  type RefundInput,
  type RefundTarget,
} from '@chef-hire/core/operations/refunds';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, InvalidFieldError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { refundCaptured } from '../lifecycle';
import { logEngagementAction } from './action-log';
import { lockEngagementForOperator } from './conflict-of-interest';
import { getRefundBasis } from './get-refund-basis';

interface SavedRefund {
  engagementId: string;
  amount: number;
  lineId: string | null;
  quantity: number | null;
}

function findRefund(db: Database, refundId: string): Promise<SavedRefund | undefined> {
  return db
    .selectFrom('refunds')
    .leftJoin('lineRefunds', 'lineRefunds.refundId', 'refunds.id')
    .select(['engagementId', 'amount', 'lineId', 'quantity'])
    .where('id', '=', refundId)
    .executeTakeFirst();
}

function isTargetFulfilled(target: RefundTarget, refund: SavedRefund, basis: RefundBasis): boolean {
  switch (target.scope) {
    case 'line':
      return refund.lineId === target.lineId && refund.quantity === target.quantity;
    case 'amount':
      return refund.amount === target.amount;
    case 'all':
      return basis.keptAmount === 0;
  }
}

function getLine(basis: RefundBasis, { lineId }: LineTarget): RefundBasis['lines'][number] {
  const line = basis.lines.find(({ id }) => id === lineId);
  if (!line) throw new InvalidFieldError('target.lineId', 'Choose a line of this order.');
  return line;
}

function assertRefundable(basis: RefundBasis, target: RefundTarget, currency: string): void {
  if (basis.keptAmount === 0) {
    throw new ConflictError('fully_refunded', 'Everything has been refunded already.');
  }

  if (target.scope === 'amount' && target.amount > basis.keptAmount) {
    throw new InvalidFieldError(
      'target.amount',
      `You can refund up to ${formatMoney(basis.keptAmount, currency)}.`,
    );
  }
  if (target.scope === 'line') {
    const { quantity, refundedQuantity } = getLine(basis, target);
    const remainingQuantity = quantity - refundedQuantity;
    if (target.quantity > remainingQuantity) {
      throw new InvalidFieldError(
        'target.quantity',
        `This line has ${formatCount(remainingQuantity, 'portion')} left to refund.`,
      );
    }
  }
}

/** Idempotent by `id`: a repeated request refunds nothing, and is not logged. */
export async function refundEngagement(
  tx: Transaction,
  operator: Viewer,
  engagementId: string,
  { id, target, reason }: RefundInput,
): Promise<void> {
  const engagement = await lockEngagementForOperator(tx, engagementId, operator);
  const basis = await getRefundBasis(tx.db, engagementId);

  const savedRefund = await findRefund(tx.db, id);
  if (savedRefund) {
    if (
      savedRefund.engagementId === engagementId &&
      isTargetFulfilled(target, savedRefund, basis)
    ) {
      return;
    }
    throw new ConflictError(
      'refund_mismatch',
      'This refund was already made with other details. Check it before you refund more.',
    );
  }

  assertRefundable(basis, target, engagement.currency);
  const { amount, chefShare } = computeRefund(basis, target);
  await refundCaptured(tx, engagement, { id, amount, chefShare, reason });
  if (target.scope === 'line') {
    const { lineId, quantity } = target;
    await tx.db.insertInto('lineRefunds').values({ refundId: id, lineId, quantity }).execute();
  }

  const detail =
    target.scope === 'line'
      ? `${target.quantity} × ${isolateText(getLine(basis, target).name)}`
      : '';
  await logEngagementAction(tx, operator, engagement, { kind: 'refund', detail, amount, reason });
}
