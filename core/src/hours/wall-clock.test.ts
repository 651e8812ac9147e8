import { expect, test } from 'vitest';
import { addDays, getLocalDate, getWeekday, resolveWallClockMs } from './wall-clock';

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

test('a minute past 1,440 falls on the next day', () => {
  expect(resolveWallClockMs('2027-02-12', 26 * 60, CHICAGO)).toBe(
    Date.parse('2027-02-13T02:00-06:00'),
  );
});

test('a time that the clocks skip moves forward by the gap', () => {
  expect(resolveWallClockMs('2027-03-14', 150, CHICAGO)).toBe(Date.parse('2027-03-14T03:30-05:00'));
});

test('a time that the clocks repeat is the first of the two', () => {
  expect(resolveWallClockMs('2027-11-07', 90, CHICAGO)).toBe(Date.parse('2027-11-07T01:30-05:00'));
});
