import { expect, test } from 'vitest';
import { resolveWallClockMs } from './wall-clock';

const CHICAGO = 'America/Chicago';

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
