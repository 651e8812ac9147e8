import { expect, test } from 'vitest';
import { addMonths, listGridWeeks } from './month-grid';

test.for([
  { weekday: 'Monday', firstWeekday: 1, expectedDate: '2027-02-01' },
  { weekday: 'Sunday', firstWeekday: 7, expectedDate: '2027-01-31' },
  { weekday: 'Saturday', firstWeekday: 6, expectedDate: '2027-01-30' },
])(
  'February 2027 starts on $expectedDate where weeks start on $weekday',
  ({ firstWeekday, expectedDate }) => {
    expect(listGridWeeks('2027-02', firstWeekday).flat()[0]).toBe(expectedDate);
  },
);

test('a month that spans six weeks has its last day in the grid', () => {
  expect(listGridWeeks('2027-05', 7).at(-1)).toContain('2027-05-31');
});

test('the month after December is in the next year', () => {
  expect(addMonths('2027-12', 1)).toBe('2028-01');
});
