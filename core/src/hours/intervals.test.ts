import { expect, test } from 'vitest';
import { isCoveredBy, isOverlapping, mergeIntervals } from './intervals';

function createInterval(startMs: number, endMs: number) {
  return { startMs, endMs };
}

test('intervals overlap only if they share an instant', () => {
  expect(isOverlapping(createInterval(0, 10), createInterval(9, 20))).toBe(true);
  expect(isOverlapping(createInterval(0, 10), createInterval(10, 20))).toBe(false);
});

test('an interval is covered up to both edges and no further', () => {
  const intervals = [createInterval(10, 20)];
  expect(isCoveredBy(createInterval(10, 20), intervals)).toBe(true);
  expect(isCoveredBy(createInterval(9, 20), intervals)).toBe(false);
  expect(isCoveredBy(createInterval(10, 21), intervals)).toBe(false);
});

test('merging sorts intervals and joins those that touch, overlap or nest', () => {
  const intervals = [
    createInterval(31, 40),
    createInterval(10, 30),
    createInterval(12, 14),
    createInterval(0, 10),
  ];
  expect(mergeIntervals(intervals)).toEqual([createInterval(0, 30), createInterval(31, 40)]);
});

test('merging leaves its argument unchanged', () => {
  const intervals = [createInterval(5, 20), createInterval(0, 10)];
  mergeIntervals(intervals);
  expect(intervals).toEqual([createInterval(5, 20), createInterval(0, 10)]);
});
