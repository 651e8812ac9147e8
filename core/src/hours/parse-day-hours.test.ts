import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDayHours } from './format-day-hours';
import { parseDayHours } from './parse-day-hours';

function createPeriod(startHour: number, endHour: number) {
  return { startMinute: startHour * 60, endMinute: endHour * 60 };
}

test.each([
  ['5pm-9pm', 17, 21],
  ['17:00-21:00', 17, 21],
  ['5:30 p.m. to 9 P.M.', 17.5, 21],
  ['  from 5 PM until 9:30 PM ', 17, 21.5],
  ['5:00\u202fPM – 9:00\u202fPM', 17, 21],
  ['5pm\u20119pm', 17, 21],
  ['530p-930p', 17.5, 21.5],
  ['17.30-21.00', 17.5, 21],
  ['17h-21h30', 17, 21.5],
  ['0900-1700', 9, 17],
  ['9:00-22:00', 9, 22],
  ['10:00-12:30', 10, 12.5],
  ['noon-3pm', 12, 15],
  ['12 noon till midnight', 12, 24],
  ['12am-6am', 0, 6],
  ['18:00-24:00', 18, 24],
  ['24 hours', 0, 24],
  ['00:00-24:00', 0, 24],
])('"%s" runs from hour %d to hour %d', (text, startHour, endHour) => {
  expect(parseDayHours(text)).toEqual({ value: [createPeriod(startHour, endHour)] });
});

test.each([
  ['5-9pm', 17, 21],
  ['11-2pm', 11, 14],
  ['9am-5', 9, 17],
  ['noon-3', 12, 15],
  ['6-midnight', 18, 24],
])('"%s" takes the missing am or pm from the other time', (text, startHour, endHour) => {
  expect(parseDayHours(text)).toEqual({ value: [createPeriod(startHour, endHour)] });
});

test.each(['6pm-2am', '18:00-02:00', '18:00-2:00', '6pm-2'])(
  '"%s" ends on the next day',
  (text) => {
    expect(parseDayHours(text)).toEqual({ value: [createPeriod(18, 26)] });
  },
);

test.each(['11am-2pm, 5pm-9pm', '11-2pm and 5-9pm', '17:00-21:00; 11:00-14:00,'])(
  '"%s" is a split day',
  (text) => {
    expect(parseDayHours(text)).toEqual({ value: [createPeriod(11, 14), createPeriod(17, 21)] });
  },
);

test.each(['', '  ', 'Closed', 'off', '-'])('"%s" is a closed day', (text) => {
  expect(parseDayHours(text)).toEqual({ value: [] });
});

test.each([
  ['5-9', 'Add am or pm'],
  ['9:00-5:00', 'Add am or pm'],
  ['10-10', 'Add am or pm'],
  ['09:00-5:00', 'Add am or pm to "5:00"'],
  ['17-9', 'Add am or pm to "9"'],
  ['18-12', 'Add am or pm to "12"'],
  ['5pm', 'Enter a start and an end'],
  ['5pm-', 'Enter a start and an end'],
  ['11am-2pm 5pm-9pm', 'Put a comma between two shifts'],
  ['5pm-late', `"late" isn't a time`],
  ['17:60-21:00', `"17:60" isn't a time`],
  ['17:00-24:01', `"24:01" isn't a time`],
  ['13am-9pm', `"13am" isn't a time`],
  ['1-2am, 3-4am, 5-6am, 7-8am, 9-10am', 'at most 4 shifts'],
])('"%s" is refused with its cause', (text, expectedMessage) => {
  expect(parseDayHours(text).error).toContain(expectedMessage);
});

test('formatted hours parse back to the same period on either clock', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1439 }),
      fc.integer({ min: 1, max: 1440 }),
      fc.boolean(),
      (startMinute, durationMinutes, is24HourClock) => {
        const periods = [{ startMinute, endMinute: startMinute + durationMinutes }];
        expect(parseDayHours(formatDayHours(periods, is24HourClock))).toEqual({ value: periods });
      },
    ),
    { numRuns: 1000 },
  );
});
