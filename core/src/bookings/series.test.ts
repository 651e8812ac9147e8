import { expect, test } from 'vitest';
import { HOUR_MS } from '../common/durations';
import { formatInstant } from '../common/scalars';
import { listVisitSlots } from './series';

const SERIES = { timeZone: 'America/Chicago', billedHours: 3, repeatWeeks: 3 };

function listStarts(startDate: string, startMinute: number) {
  return listVisitSlots({ ...SERIES, startDate, startMinute }).map(({ startMs }) =>
    formatInstant(startMs),
  );
}

test('visits keep their wall-clock time when the clocks go back', () => {
  expect(listStarts('2027-10-31', 600)).toEqual([
    '2027-10-31T15:00:00.000Z',
    '2027-11-07T16:00:00.000Z',
    '2027-11-14T16:00:00.000Z',
  ]);
});

test('a later visit at 02:30 moves to 03:30 only in the week that the clocks go forward', () => {
  expect(listStarts('2027-03-07', 150)).toEqual([
    formatInstant('2027-03-07T02:30-06:00'),
    formatInstant('2027-03-14T03:30-05:00'),
    formatInstant('2027-03-21T02:30-05:00'),
  ]);
});

test('a visit lasts its billed hours while the clocks change', () => {
  const slots = listVisitSlots({
    ...SERIES,
    startDate: '2027-03-14',
    startMinute: 60,
    repeatWeeks: 1,
  });

  expect(slots.map(({ startMs, endMs }) => endMs - startMs)).toEqual([3 * HOUR_MS]);
});
