import { expect, test } from 'vitest';
import { isCourierPositionVisible } from './courier-position';

const KITCHEN = { lat: 41.92, lng: -87.64 };
const METERS_PER_DEGREE = 111_195;

function createPointNorthOfKitchen(meters: number) {
  return { ...KITCHEN, lat: KITCHEN.lat + meters / METERS_PER_DEGREE };
}

test.for([
  [990, 5000, false],
  [1010, 5000, true],
  [490, 800, false],
  [510, 800, true],
] as const)(
  'a courier %i m along a trip of %i m is visible: %s',
  ([courierMeters, tripMeters, expected]) => {
    const position = createPointNorthOfKitchen(courierMeters);

    expect(isCourierPositionVisible(position, KITCHEN, createPointNorthOfKitchen(tripMeters))).toBe(
      expected,
    );
  },
);
