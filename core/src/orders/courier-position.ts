import { computeDistanceMeters, type Point } from '../places/geometry';

const KITCHEN_PRIVACY_RADIUS_METERS = 1000;
const ARRIVAL_RADIUS_METERS = 300;

/** A position near the kitchen would reveal the chef's home. */
export function isCourierPositionVisible(
  position: Point,
  chefPublicPoint: Point,
  destination: Point,
): boolean {
  return (
    computeDistanceMeters(position, chefPublicPoint) >= KITCHEN_PRIVACY_RADIUS_METERS ||
    computeDistanceMeters(position, destination) <= ARRIVAL_RADIUS_METERS
  );
}
