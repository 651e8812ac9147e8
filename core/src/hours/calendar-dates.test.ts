import { expect, test } from 'vitest';
import { addDays, getLocalDate, getWeekday } from './calendar-dates';

const CHICAGO = 'America/Chicago';

test('the local date changes at local midnight', () => {
  expect(getLocalDate(new Date('2027-02-13T05:59:59Z'), CHICAGO)).toBe('2027-02-12');
  expect(getLocalDate(new Date('2027-02-13T06:00:00Z'), CHICAGO)).toBe('2027-02-13');
});

test('adding days counts a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('Sunday is weekday 7 and Monday is weekday 1', () => {
  expect([getWeekday('2027-02-14'), getWeekday('2027-02-15')]).toEqual([7, 1]);
});
