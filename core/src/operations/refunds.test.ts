import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeOrderTotals } from '../orders/totals';
import { computeRefund, type RefundBasis, type RefundTarget } from './refunds';

const DELIVERY_FEE = 640;

function createBasis(pricedLines: { unitPrice: number; quantity: number }[]): RefundBasis {
  const { total, serviceFee } = computeOrderTotals(pricedLines, DELIVERY_FEE, 0);
  const lines = pricedLines.map((line, index) => ({
    ...line,
    id: `line-${index}`,
    name: '',
    refundedQuantity: 0,
  }));
  return { keptAmount: total, chefAmount: total - serviceFee, serviceFee, lines };
}

function applyRefund(basis: RefundBasis, target: RefundTarget): RefundBasis {
  const { amount, chefShare } = computeRefund(basis, target);
  const lines = basis.lines.map((line) =>
    target.scope === 'line' && target.lineId === line.id
      ? { ...line, refundedQuantity: line.refundedQuantity + target.quantity }
      : line,
  );
  return {
    ...basis,
    lines,
    keptAmount: basis.keptAmount - amount,
    chefAmount: basis.chefAmount - chefShare,
  };
}

function listPortionTargets({ lines }: RefundBasis): RefundTarget[] {
  return lines.flatMap(({ id, quantity }) =>
    Array.from({ length: quantity }, () => ({ scope: 'line' as const, lineId: id, quantity: 1 })),
  );
}

const order = createBasis([
  { unitPrice: 1500, quantity: 2 },
  { unitPrice: 800, quantity: 1 },
]);

const basisArbitrary = fc
  .array(
    fc.record({
      unitPrice: fc.integer({ min: 1, max: 5000 }),
      quantity: fc.integer({ min: 1, max: 5 }),
    }),
    { minLength: 1 },
  )
  .map(createBasis);

test('a line takes its share of the service fee, and the chef bears only its price', () => {
  expect(computeRefund(order, { scope: 'line', lineId: 'line-1', quantity: 1 })).toEqual({
    amount: 840,
    chefShare: 800,
  });
});

test('one portion of two takes half of the line', () => {
  expect(computeRefund(order, { scope: 'line', lineId: 'line-0', quantity: 1 })).toEqual({
    amount: 1575,
    chefShare: 1500,
  });
});

test('an amount is split in proportion to what the chef and the platform keep', () => {
  expect(computeRefund(order, { scope: 'amount', amount: 1000 })).toEqual({
    amount: 1000,
    chefShare: 959,
  });
});

test('a full refund costs the chef everything except the service fee', () => {
  expect(computeRefund(order, { scope: 'all' })).toEqual({ amount: 4630, chefShare: 4440 });
});

test('refunding every portion in turn leaves exactly the delivery fee', () => {
  fc.assert(
    fc.property(basisArbitrary, (basis) => {
      const remainder = listPortionTargets(basis).reduce(applyRefund, basis);
      expect(remainder).toMatchObject({ keptAmount: DELIVERY_FEE, chefAmount: DELIVERY_FEE });
    }),
  );
});

test('lines refunded after an amount cost neither the chef nor the platform more than they keep', () => {
  fc.assert(
    fc.property(basisArbitrary, fc.integer({ min: 1, max: 20_000 }), (basis, amount) => {
      const targets: RefundTarget[] = [{ scope: 'amount', amount }, ...listPortionTargets(basis)];
      const { keptAmount, chefAmount } = targets.reduce(applyRefund, basis);
      expect(chefAmount).toBeGreaterThanOrEqual(0);
      expect(keptAmount).toBeGreaterThanOrEqual(chefAmount);
    }),
  );
});
