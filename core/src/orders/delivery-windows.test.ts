import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '../common/durations';
import { getOpenState, type KitchenSchedule } from '../hours/opening';
import {
  canCookNow,
  findNextWindowStart,
  getCookingStart,
  listWindowStarts,
  WINDOW_DURATION_MS,
} from './delivery-windows';

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];
const FRIDAY = 5;
const SUNDAY = 7;
const TIMING = { prepMinutes: 25, travelMinutes: 10 };
const FRIDAY_NOON = new Date('2027-02-12T12:00-06:00');

function createSchedule(weekdays: number[], startHour: number, endHour: number): KitchenSchedule {
  return {
    timeZone: 'America/Chicago',
    daysOff: [],
    pausedUntil: null,
    openingHours: weekdays.map((weekday) => ({
      weekday,
      startMinute: startHour * 60,
      endMinute: endHour * 60,
    })),
  };
}

test.for([
  ['2027-02-12T17:59-06:00', false],
  ['2027-02-12T18:00-06:00', true],
  ['2027-02-13T01:35-06:00', true],
  ['2027-02-13T01:36-06:00', false],
] as const)(
  'open Friday 18:00–02:00, cooking for 25 minutes from %s is possible: %s',
  ([time, expected]) => {
    expect(canCookNow(createSchedule([FRIDAY], 18, 26), TIMING, new Date(time))).toBe(expected);
  },
);

test('windows start once the food can arrive and end by closing', () => {
  expect(listWindowStarts(createSchedule([FRIDAY], 17, 19), TIMING, FRIDAY_NOON)).toEqual([
    new Date('2027-02-12T18:00-06:00'),
    new Date('2027-02-12T18:30-06:00'),
  ]);
});

test.for([
  ['17:25', '18:00'],
  ['17:26', '18:30'],
])(
  'at %s, with 35 minutes to cook and travel, the first window starts at %s',
  ([time, expectedStart]) => {
    const [firstStart] = listWindowStarts(
      createSchedule([FRIDAY], 17, 21),
      TIMING,
      new Date(`2027-02-12T${time}-06:00`),
    );

    expect(firstStart).toEqual(new Date(`2027-02-12T${expectedStart}-06:00`));
  },
);

test('the last window starts exactly 7 days ahead', () => {
  const windowStarts = listWindowStarts(createSchedule(EVERY_WEEKDAY, 0, 24), TIMING, FRIDAY_NOON);

  expect(windowStarts.at(-1)).toEqual(new Date('2027-02-19T12:00-06:00'));
});

test('a paused kitchen starts cooking for its first window when the pause ends', () => {
  const schedule = {
    ...createSchedule(EVERY_WEEKDAY, 0, 24),
    pausedUntil: new Date('2027-02-12T15:00-06:00'),
  };

  expect(listWindowStarts(schedule, TIMING, FRIDAY_NOON)[0]).toEqual(
    new Date('2027-02-12T16:00-06:00'),
  );
});

test('a day off has no windows', () => {
  const schedule = { ...createSchedule([FRIDAY], 17, 21), daysOff: ['2027-02-12'] };

  expect(listWindowStarts(schedule, TIMING, FRIDAY_NOON)).toEqual([]);
});

test('windows follow the wall clock when the clocks go forward', () => {
  const windowStarts = listWindowStarts(
    createSchedule([SUNDAY], 17, 19),
    TIMING,
    new Date('2027-03-12T12:00-06:00'),
  );

  expect(windowStarts[0]).toEqual(new Date('2027-03-14T18:00-05:00'));
});

test('every window is on the half hour, within 7 days, and cooked in future opening hours', () => {
  const scheduleArbitrary = fc
    .tuple(
      fc.subarray(EVERY_WEEKDAY, { minLength: 2 }),
      fc.integer({ min: 0, max: 23 }),
      fc.integer({ min: 5, max: 10 }),
    )
    .map(([weekdays, startHour, hourCount]) =>
      createSchedule(weekdays, startHour, startHour + hourCount),
    );
  const timingArbitrary = fc.record({
    prepMinutes: fc.integer({ min: 1, max: 120 }),
    travelMinutes: fc.integer({ min: 0, max: 60 }),
  });
  const nowArbitrary = fc.date({
    min: new Date('2027-03-01'),
    max: new Date('2027-03-21'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(scheduleArbitrary, timingArbitrary, nowArbitrary, (schedule, timing, now) => {
      const windowStarts = listWindowStarts(schedule, timing, now);
      expect(windowStarts).not.toHaveLength(0);
      for (const windowStart of windowStarts) {
        const startMs = windowStart.getTime();
        const cookingStart = getCookingStart(timing, windowStart, now);
        expect(startMs % WINDOW_DURATION_MS).toBe(0);
        expect(startMs).toBeLessThanOrEqual(now.getTime() + 7 * DAY_MS);
        expect(cookingStart.getTime()).toBeGreaterThanOrEqual(now.getTime());
        expect(canCookNow(schedule, timing, cookingStart)).toBe(true);
        expect(getOpenState(schedule, new Date(startMs + WINDOW_DURATION_MS - 1)).isOpen).toBe(
          true,
        );
      }
    }),
    { numRuns: 40 },
  );
});

test.for([
  [null, '2027-02-13T00:00:00.000Z'],
  ['2027-02-13T00:00:00.000Z', '2027-02-14T00:00:00.000Z'],
  ['2027-02-14T00:00:00.000Z', undefined],
] as const)('the next window after %s is %s', ([chosenStart, expectedStart]) => {
  const windowStarts = ['2027-02-13T00:00:00.000Z', '2027-02-14T00:00:00.000Z'];

  expect(findNextWindowStart(windowStarts, chosenStart)).toBe(expectedStart);
});
