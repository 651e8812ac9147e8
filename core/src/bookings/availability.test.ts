import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../common/durations';
import { addDays } from '../hours/calendar-dates';
import { resolveWallClockMs } from '../hours/wall-clock';
import { findFirstFreeDate, listDaySlots } from './availability';
import { describeClosedDay, listSeriesProblems } from './booking-problems';
import type { BookingCalendar } from './schemas';

const CHICAGO = 'America/Chicago';
const NOW = new Date('2027-02-12T18:00-06:00');
const SUNDAY = { date: '2027-02-21', timeZone: CHICAGO, billedHours: 3 };
const ALL_WEEK = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  weekday,
  startMinute: 0,
  endMinute: 1440,
}));

/** Sundays from 09:00 to 14:00. */
function createCalendar(fields: Partial<BookingCalendar> = {}): BookingCalendar {
  return {
    timeZone: CHICAGO,
    bookingHours: [{ weekday: 7, startMinute: 9 * 60, endMinute: 14 * 60 }],
    daysOff: [],
    travelBufferMinutes: 60,
    busyIntervals: [],
    ...fields,
  };
}

function listStartHours(calendar: BookingCalendar, state: 'free' | 'refused', day = SUNDAY) {
  return listDaySlots(calendar, day, NOW)
    .filter(({ isFree }) => (state === 'free' ? isFree : !isFree))
    .map(({ startMinute }) => startMinute / 60);
}

test('a start is free only if the visit and the travel buffer end within booking hours', () => {
  expect(listStartHours(createCalendar(), 'free')).toEqual([9, 9.5, 10]);
});

test("starts are listed in the venue's zone", () => {
  const day = { ...SUNDAY, timeZone: 'America/New_York' };

  expect(listStartHours(createCalendar(), 'free', day)).toEqual([10, 10.5, 11]);
});

test('booking hours that pass midnight allow a visit that does', () => {
  const bookingHours = [{ weekday: 7, startMinute: 22 * 60, endMinute: 26 * 60 }];

  expect(listStartHours(createCalendar({ bookingHours }), 'free')).toEqual([22]);
});

test('the hours after midnight are closed on a day off', () => {
  const bookingHours = [{ weekday: 6, startMinute: 20 * 60, endMinute: 28 * 60 }];

  expect(listStartHours(createCalendar({ bookingHours }), 'free')).toEqual([0]);
  expect(listStartHours(createCalendar({ bookingHours, daysOff: [SUNDAY.date] }), 'free')).toEqual(
    [],
  );
});

test('a start is refused if its visit or travel buffer overlaps a busy interval', () => {
  const startMs = Date.parse('2027-02-21T12:00-06:00');
  const busyIntervals = [{ startMs, endMs: startMs + HOUR_MS }];

  expect(
    listStartHours(createCalendar({ bookingHours: ALL_WEEK, busyIntervals }), 'refused'),
  ).toEqual([8.5, 9, 9.5, 10, 10.5, 11, 11.5, 12, 12.5]);
});

test('the first free start is 24 hours away', () => {
  const saturday = { ...SUNDAY, date: '2027-02-13' };

  expect(listStartHours(createCalendar({ bookingHours: ALL_WEEK }), 'free', saturday)[0]).toBe(18);
});

test('starts that have passed are not listed', () => {
  const today = { ...SUNDAY, date: '2027-02-12' };

  expect(listStartHours(createCalendar({ bookingHours: ALL_WEEK }), 'refused', today)[0]).toBe(18);
});

test('starts that the clocks skip are not listed', () => {
  const day = { ...SUNDAY, date: '2027-03-14' };

  const startHours = listStartHours(createCalendar({ bookingHours: ALL_WEEK }), 'free', day);

  expect(startHours.slice(0, 5)).toEqual([0, 0.5, 1, 1.5, 3]);
});

test('the first free date is after a day off', () => {
  const calendar = createCalendar({ daysOff: ['2027-02-14'] });

  expect(findFirstFreeDate(calendar, { ...SUNDAY, date: '2027-02-14' }, NOW)).toBe('2027-02-21');
});

test.for([
  { date: '2027-02-12', expectedMessage: 'A booking must start at least 24 hours from now.' },
  { date: '2027-02-14', expectedMessage: 'The chef has the day off on Sun, Feb 14.' },
  { date: '2027-02-15', expectedMessage: 'The chef has the day off on Mon, Feb 15.' },
  {
    date: '2027-02-21',
    expectedMessage: "A visit of 5 h doesn't fit the chef's hours on Sun, Feb 21.",
  },
])('a day without starts says: $expectedMessage', ({ date, expectedMessage }) => {
  const calendar = createCalendar({ daysOff: ['2027-02-14'] });

  expect(describeClosedDay(calendar, { ...SUNDAY, date, billedHours: 5 }, NOW)).toBe(
    expectedMessage,
  );
});

const timeZoneArbitrary = fc.constantFrom(
  CHICAGO,
  'America/Los_Angeles',
  'America/St_Johns',
  'America/Phoenix',
);

/** A day around a clock change, and a chef with visits within two days of it. */
const scenarioArbitrary = fc
  .record({
    clockChangeDate: fc.constantFrom('2027-03-14', '2027-11-07'),
    dayOffset: fc.integer({ min: -1, max: 1 }),
    chefTimeZone: timeZoneArbitrary,
    timeZone: timeZoneArbitrary,
    billedHours: fc.integer({ min: 1, max: 12 }),
    travelBufferMinutes: fc.integer({ min: 0, max: 240 }),
    visits: fc.array(
      fc.record({
        offsetMinutes: fc.integer({ min: -1440, max: 2 * 1440 }),
        durationMinutes: fc.integer({ min: 60, max: 480 }),
      }),
      { minLength: 1, maxLength: 5 },
    ),
  })
  .map(({ clockChangeDate, dayOffset, chefTimeZone, travelBufferMinutes, visits, ...visit }) => {
    const busyIntervals = visits.map(({ offsetMinutes, durationMinutes }) => {
      const startMs = Date.parse(clockChangeDate) + offsetMinutes * MINUTE_MS;
      return { startMs, endMs: startMs + durationMinutes * MINUTE_MS };
    });
    return {
      calendar: createCalendar({
        timeZone: chefTimeZone,
        bookingHours: ALL_WEEK,
        travelBufferMinutes,
        busyIntervals,
      }),
      day: { ...visit, date: addDays(clockChangeDate, dayOffset) },
    };
  });

test('a free start never overlaps a visit', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ calendar, day }) => {
      const freeSlots = listDaySlots(calendar, day, NOW).filter(({ isFree }) => isFree);
      fc.pre(freeSlots.length > 0);

      for (const { startMinute } of freeSlots) {
        const startMs = resolveWallClockMs(day.date, startMinute, day.timeZone);
        const endMs =
          startMs + day.billedHours * HOUR_MS + calendar.travelBufferMinutes * MINUTE_MS;
        const overlaps = calendar.busyIntervals.filter(
          (busy) => Math.max(busy.startMs, startMs) < Math.min(busy.endMs, endMs),
        );
        expect(overlaps).toEqual([]);
      }
    }),
  );
});

test('a listed start has a reason for refusal exactly when it is not free', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ calendar, day }) => {
      for (const { startMinute, isFree } of listDaySlots(calendar, day, NOW)) {
        const series = { ...day, startDate: day.date, startMinute, repeatWeeks: 1 };
        expect(listSeriesProblems(calendar, series, NOW)).toHaveLength(isFree ? 0 : 1);
      }
    }),
  );
});
