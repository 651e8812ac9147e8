import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { isExistingWallClock, resolveWallClockMs } from './wall-clock';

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

test.for([
  { time: '01:59', minute: 119, isExisting: true },
  { time: '02:00', minute: 120, isExisting: false },
  { time: '02:59', minute: 179, isExisting: false },
  { time: '03:00', minute: 180, isExisting: true },
])('$time exists on the day that the clocks go forward: $isExisting', ({ minute, isExisting }) => {
  expect(isExistingWallClock('2027-03-14', minute, CHICAGO)).toBe(isExisting);
});

test('every zone agrees with Temporal in the two days around a clock change', () => {
  const property = fc.property(
    fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    fc.constantFrom('2027-01-01', '2027-07-01'),
    fc.nat(192).map((quarterHourCount) => quarterHourCount * 15),
    (timeZone, searchStartDate, minute) => {
      const searchStart = Temporal.PlainDate.from(searchStartDate).toZonedDateTime(timeZone);
      const clockChange = searchStart.getTimeZoneTransition('next') ?? searchStart;
      const date = clockChange.toPlainDate().subtract({ days: 1 });
      const expected = date.toPlainDateTime().add({ minutes: minute }).toZonedDateTime(timeZone);

      expect(resolveWallClockMs(date.toString(), minute, timeZone)).toBe(
        expected.epochMilliseconds,
      );
    },
  );
  fc.assert(property, { numRuns: 1000 });
});
