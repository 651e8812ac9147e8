import { expect, test } from 'vitest';
import { computeDistanceMeters, findNearest } from './geometry';

test('a distance is measured across the antimeridian', () => {
  expect(computeDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
    111_320,
    0,
  );
});

test('the nearest candidate is chosen by meters, not by degrees', () => {
  const north = { lat: 61, lng: 0 };
  const east = { lat: 60, lng: 1.5 };

  expect(findNearest([north, east], { lat: 60, lng: 0 })).toBe(east);
});

test('an empty list has no nearest candidate', () => {
  expect(findNearest([], { lat: 0, lng: 0 })).toBeUndefined();
});
