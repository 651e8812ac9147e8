import { expect, test } from 'vitest';
import { formatAddress } from './format-address';

test('a US address has its unit, state and postcode', () => {
  expect(
    formatAddress({
      line1: '1500 N Damen Ave',
      line2: 'Apt 2',
      city: 'Chicago',
      region: 'US-IL',
      postcode: '60622',
    }),
  ).toBe('1500 N Damen Ave, Apt 2, Chicago, IL 60622');
});

test('an address omits its empty parts and a numeric region code', () => {
  expect(
    formatAddress({
      line1: '1 Yonge St',
      line2: '',
      city: 'Toronto',
      region: 'CA-08',
      postcode: '',
    }),
  ).toBe('1 Yonge St, Toronto');
});
