import { getPublicPoint, isInDeliveryArea } from '../orders/delivery-area';
import { computeDeliveryFee, type DeliveryRates } from '../orders/totals';
import { estimateTravel } from '../orders/travel';
import type { Point } from '../places/geometry';

/** Returns null when the chef does not deliver to `destination`. */
export function previewDeliveryFee(
  chef: Parameters<typeof isInDeliveryArea>[0],
  destination: Point,
  rates: DeliveryRates,
): number | null {
  if (!isInDeliveryArea(chef, destination)) return null;
  const { roadDistanceMeters } = estimateTravel(getPublicPoint(chef), destination);
  return computeDeliveryFee(rates, roadDistanceMeters);
}
