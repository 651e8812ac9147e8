import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_AMOUNT } from './amounts';
import { formatMoney } from './format-money';
import { formatDecimalAmount, parseMoney } from './parse-money';

test.each([
  ['12', 1200],
  ['12.5', 1250],
  ['$12.50', 1250],
  ['12,50', 1250],
  [' 12.50 $ ', 1250],
  ['usd 12.50', 1250],
  ['１２．５０', 1250],
  ['12.', 1200],
  ['.5', 50],
  ['19.99', 1999],
  ['0', 0],
  ['1,200', 120_000],
  ['1,200.50', 120_050],
  ['1.200,50', 120_050],
  ['1\u202f200,50', 120_050],
  ['1,20,000', 12_000_000],
])('a price typed as "%s" is %d cents', (text, expected) => {
  expect(parseMoney(text, 'USD')).toEqual({ value: expected });
});

test.each([
  ['¥1,200', 'JPY', 1200],
  ['1.250', 'KWD', 1250],
  ['12,50 €', 'EUR', 1250],
  ['$12.50', 'CAD', 1250],
])('"%s" in %s is %d minor units', (text, currency, expected) => {
  expect(parseMoney(text, currency)).toEqual({ value: expected });
});

test.each(['', '$', '.', 'twelve', '-12', '1e3', '12.5.0', '12 50', '50¢', '€12', '12$50'])(
  '"%s" is refused with an example',
  (text) => {
    expect(parseMoney(text, 'USD')).toEqual({ error: 'Enter an amount such as 12.50.' });
  },
);

test('a price with more decimals than the currency has is refused, not rounded', () => {
  expect(parseMoney('12.505', 'USD').error).toContain('Too many decimals');
});

test('an amount above the maximum is refused', () => {
  expect(parseMoney('1000000', 'USD')).toEqual({ value: MAX_AMOUNT });
  expect(parseMoney('1000000.01', 'USD')).toEqual({ error: 'This amount is too large.' });
});

test('every amount that the app displays parses back to itself', () => {
  fc.assert(
    fc.property(
      fc.nat(MAX_AMOUNT),
      fc.constantFrom('USD', 'JPY', 'KWD', 'BRL'),
      (amount, currency) => {
        expect(parseMoney(formatDecimalAmount(amount, currency), currency).value).toBe(amount);
        expect(parseMoney(formatMoney(amount, currency), currency).value).toBe(amount);
      },
    ),
  );
});
