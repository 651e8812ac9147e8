import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cardInputSchema, isCardExpired, parseCardExpiry } from './card';
import { formatCardExpiryInput, formatCardNumberInput } from './format-card';

const CARD = { number: '4242424242424242', expiry: '04/29', cvc: '123' };

/** Applies `formatText` after each key, as a form field does. */
function typeKeys(keys: string, formatText: (text: string) => string) {
  return Array.from(keys).reduce((text, key) => formatText(text + key), '');
}

describe('card input', () => {
  test.for([
    '4242 4242 4242 4242',
    '4242-4242-4242-4242',
    ' 4242–4242–4242–4242\n',
    '\u202a4242\u00a04242\u00a04242\u00a04242',
    '４２４２４２４２４２４２４２４２',
  ])('the number %j is read as its digits', (number) => {
    expect(cardInputSchema.parse({ ...CARD, number }).number).toBe(CARD.number);
  });

  test.for(['4/29', '04/29', '04/2029', '04 / 29', '04-29', '04.29', '0429', '042029', '2029-04'])(
    'the expiry %j is April 2029',
    (text) => {
      expect(parseCardExpiry(text)).toEqual({ expiryMonth: 4, expiryYear: 2029 });
    },
  );

  test.for([
    ['number', '', 'Enter the card number.'],
    ['number', '4242 4242 4242', 'Check the card number.'],
    ['number', '4242 4242 4242 424O', 'Check the card number.'],
    ['expiry', '13/29', 'Enter the month and year, such as 04/29.'],
    ['expiry', '00/29', 'Enter the month and year, such as 04/29.'],
    ['expiry', '04', 'Enter the month and year, such as 04/29.'],
    ['cvc', '12', 'Enter the 3 or 4 digits on the card.'],
    ['cvc', '12345', 'Enter the 3 or 4 digits on the card.'],
  ] as const)('the %s %j is refused beside its field', ([field, text, message]) => {
    expect(cardInputSchema.safeParse({ ...CARD, [field]: text }).error?.issues).toMatchObject([
      { path: [field], message },
    ]);
  });

  test('a number with any one digit mistyped is refused', () => {
    fc.assert(
      fc.property(fc.nat(15), fc.integer({ min: 1, max: 9 }), (mistypedIndex, offset) => {
        const number = Array.from(CARD.number, (digit, index) =>
          index === mistypedIndex ? (Number(digit) + offset) % 10 : digit,
        ).join('');
        expect(cardInputSchema.safeParse({ ...CARD, number }).success).toBe(false);
      }),
    );
  });

  test.for([
    ['2029-04-30T23:59-10:00', false],
    ['2029-05-02T00:00Z', true],
  ] as const)('at %s, a card for April 2029 has expired: %s', ([time, expected]) => {
    expect(isCardExpired({ expiryMonth: 4, expiryYear: 2029 }, new Date(time))).toBe(expected);
  });
});

describe('formatting while typing', () => {
  test.for([
    ['4242424242424242', '4242 4242 4242 4242'],
    ['4242-4242-42', '4242 4242 42'],
    ['378282246310005', '3782 822463 10005'],
  ] as const)('the number keys %s show %s', ([keys, expectedText]) => {
    expect(typeKeys(keys, formatCardNumberInput)).toBe(expectedText);
  });

  test.for([
    ['0429', '04/29'],
    ['429', '4/29'],
    ['131', '1/31'],
    ['1/29', '1/29'],
    ['04/2029', '04/2029'],
  ] as const)('the expiry keys %s show %s', ([keys, expectedText]) => {
    expect(typeKeys(keys, formatCardExpiryInput)).toBe(expectedText);
  });

  test('a deleted slash is not inserted again', () => {
    expect(formatCardExpiryInput('04')).toBe('04');
  });

  test('any expiry typed as four digits is read as that month and year', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 12 }),
        fc.integer({ min: 20, max: 99 }),
        (month, year) => {
          const text = typeKeys(`${String(month).padStart(2, '0')}${year}`, formatCardExpiryInput);
          expect(parseCardExpiry(text)).toEqual({ expiryMonth: month, expiryYear: 2000 + year });
        },
      ),
    );
  });
});
