import { expect, test, vi } from 'vitest';
import { memoize } from './memoize';

test('the same arguments are computed once', () => {
  const add = vi.fn((first: number, second: number) => first + second);
  const addOnce = memoize(add);

  expect([addOnce(1, 2), addOnce(1, 2)]).toEqual([3, 3]);
  expect(add).toHaveBeenCalledOnce();
});

test('arguments that read the same when joined have separate results', () => {
  const getFirst = memoize((...texts: string[]) => texts[0]);

  expect([getFirst('a b', 'c'), getFirst('a', 'b c')]).toEqual(['a b', 'a']);
});

test('a full cache forgets its results', () => {
  const double = vi.fn((value: number) => 2 * value);
  const doubleOnce = memoize(double);
  for (let value = 0; value <= 20_000; value++) doubleOnce(value);
  double.mockClear();

  expect(doubleOnce(1)).toBe(2);
  expect(double).toHaveBeenCalledOnce();
});
