import { computeDistanceMeters, type Point } from '../places/geometry';

export const OUTSIDE_DELIVERY_AREA_MESSAGE = "This chef doesn't deliver here";

interface BasePosition {
  baseLat: number;
  baseLng: number;
}

interface DeliveryArea extends BasePosition {
  offersDelivery: boolean;
  deliveryRadiusMeters: number;
}

/** Every public distance, radius and fee is measured from this point, never from the exact kitchen. */
export function getPublicPoint(chef: BasePosition): Point {
  return { lat: chef.baseLat, lng: chef.baseLng };
}

export function isInDeliveryArea(chef: DeliveryArea, destination: Point): boolean {
  return (
    chef.offersDelivery &&
    computeDistanceMeters(getPublicPoint(chef), destination) <= chef.deliveryRadiusMeters
  );
}
