import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  computeDeliveryFee,
  computeOrderTotals,
  computeServiceFee,
  computeTip,
  listOrderPriceLines,
} from './totals';

const RATES = { baseFee: 300, feePerKm: 80 };

const amountArbitrary = fc.integer({ min: 0, max: 100_000_000 });
const linesArbitrary = fc.array(
  fc.record({ unitPrice: amountArbitrary, quantity: fc.integer({ min: 1, max: 99 }) }),
  { maxLength: 50 },
);

test('2 × 1,500 and 1 × 800 over 4.25 km cost 4,630', () => {
  const lines = [
    { unitPrice: 1500, quantity: 2 },
    { unitPrice: 800, quantity: 1 },
  ];

  expect(computeOrderTotals(lines, computeDeliveryFee(RATES, 4250), 0)).toEqual({
    subtotal: 3800,
    serviceFee: 190,
    deliveryFee: 640,
    tip: 0,
    total: 4630,
  });
});

test.for([
  [1009, 50],
  [1010, 51],
] as const)('a subtotal of %i has a service fee of %i', ([subtotal, expectedFee]) => {
  expect(computeServiceFee(subtotal)).toBe(expectedFee);
});

test.for([
  [0, 300],
  [1006, 380],
  [1007, 381],
] as const)('%i m by road has a delivery fee of %i', ([meters, expectedFee]) => {
  expect(computeDeliveryFee(RATES, meters)).toBe(expectedFee);
});

test('a tip rounds half up', () => {
  expect(computeTip(1010, 15)).toBe(152);
});

test('the price lines add up to the total', () => {
  fc.assert(
    fc.property(linesArbitrary, amountArbitrary, amountArbitrary, (lines, deliveryFee, tip) => {
      const totals = computeOrderTotals(lines, deliveryFee, tip);
      const priceLineSum = listOrderPriceLines(totals).reduce((sum, { amount }) => sum + amount, 0);
      expect(priceLineSum).toBe(totals.total);
    }),
  );
});

test('a tip raises the total by its own amount and bears no fee', () => {
  fc.assert(
    fc.property(linesArbitrary, amountArbitrary, (lines, tip) => {
      expect(computeOrderTotals(lines, 640, tip).total).toBe(
        computeOrderTotals(lines, 640, 0).total + tip,
      );
    }),
  );
});

test('the service fee is the integer nearest to 5% of the subtotal', () => {
  fc.assert(
    fc.property(amountArbitrary, (subtotal) => {
      const serviceFee = computeServiceFee(subtotal);
      expect(Number.isInteger(serviceFee)).toBe(true);
      expect(Math.abs(serviceFee * 20 - subtotal)).toBeLessThanOrEqual(10);
    }),
  );
});
