import { expect, test } from 'vitest';
import { weeklyHoursInputSchema } from './schemas';

function listInvalidIndexes(...periods: [weekday: number, startHour: number, endHour: number][]) {
  const { error } = weeklyHoursInputSchema.safeParse(
    periods.map(([weekday, startHour, endHour]) => ({
      weekday,
      startMinute: startHour * 60,
      endMinute: endHour * 60,
    })),
  );
  return error?.issues.map((issue) => issue.path[0]) ?? [];
}

test('periods that only touch are accepted', () => {
  expect(listInvalidIndexes([1, 11, 14], [1, 14, 26], [2, 2, 4])).toEqual([]);
});

test('a period that starts inside another is refused', () => {
  expect(listInvalidIndexes([1, 11, 15], [1, 14, 18])).toEqual([1]);
});

test("Sunday's hours past midnight may not overlap Monday's", () => {
  expect(listInvalidIndexes([1, 1, 5], [7, 18, 26])).toEqual([0]);
});

test('an empty period is refused', () => {
  expect(listInvalidIndexes([1, 11, 11])).toEqual([0]);
});

test('a period may last 24 hours but no longer', () => {
  expect(listInvalidIndexes([1, 6, 30], [4, 6, 30.5])).toEqual([1]);
});
