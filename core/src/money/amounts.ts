import { code as findCurrency } from 'currency-codes';
import * as z from 'zod';
import { memoize } from '../common/memoize';

/** The largest amount that a person can enter, in minor units. */
export const MAX_AMOUNT = 100_000_000;

/** The largest total of an engagement. It fits PostgreSQL's `integer`. */
export const MAX_TOTAL = 2_000_000_000;

export const amountSchema = z
  .int('Enter an amount.')
  .min(0, 'The amount cannot be negative.')
  .max(MAX_AMOUNT, 'This amount is too large.');

export function isCurrencyCode(text: string): boolean {
  return findCurrency(text) !== undefined;
}

/** Follows ISO 4217, as card gateways do. `Intl` disagrees with it on some currencies, such as HUF. */
export const getMinorUnitDigits = memoize((currency: string): number => {
  const record = findCurrency(currency);
  if (!record) throw new RangeError(`currency is not an ISO 4217 code: ${currency}`);
  return record.digits;
});

/** Computes amount × numerator ÷ denominator for non-negative integers, exactly, and rounds half up. */
export function scaleAmount(amount: number, numerator: number, denominator: number): number {
  const doubledProduct = 2n * BigInt(amount) * BigInt(numerator);
  return Number((doubledProduct + BigInt(denominator)) / (2n * BigInt(denominator)));
}
