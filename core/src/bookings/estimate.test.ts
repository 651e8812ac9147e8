import { expect, test } from 'vitest';
import { estimateBooking } from './estimate';

const RATES = { hourlyRate: 4000, minHours: 3, guestFee: 500 };

test('2 hours for 6 guests are billed as 3 hours and 2 extra guests', () => {
  expect(estimateBooking(RATES, { hours: 2, guests: 6, repeatWeeks: 1 })).toEqual({
    billedHours: 3,
    hoursPrice: 12_000,
    extraGuestCount: 2,
    extraGuestsPrice: 1000,
    visitPrice: 13_000,
    total: 13_000,
  });
});

test('hours above the minimum are all billed', () => {
  expect(estimateBooking(RATES, { hours: 4, guests: 1, repeatWeeks: 1 }).total).toBe(16_000);
});

test.for([
  { guests: 4, expectedTotal: 12_000 },
  { guests: 5, expectedTotal: 12_500 },
])('$guests guests cost $expectedTotal', ({ guests, expectedTotal }) => {
  expect(estimateBooking(RATES, { hours: 3, guests, repeatWeeks: 1 }).total).toBe(expectedTotal);
});

test('each week repeats both the hours and the guest fee', () => {
  expect(estimateBooking(RATES, { hours: 2, guests: 6, repeatWeeks: 8 }).total).toBe(104_000);
});
