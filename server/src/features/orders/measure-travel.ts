import { estimateTravel, type Travel } from '@chef-hire/core/orders/travel';
import type { Point } from '@chef-hire/core/places/geometry';
import type { Context } from '../../platform/context';

/** Asks the road router, and estimates from the straight line when there is none or it has no answer. */
export async function measureTravel(
  { roads, logger }: Context,
  origin: Point,
  destination: Point,
): Promise<Travel> {
  try {
    const route = await roads?.findRoute(origin, destination);
    if (route) {
      return {
        roadDistanceMeters: Math.round(route.distanceMeters),
        travelMinutes: Math.ceil(route.durationSeconds / 60),
      };
    }
  } catch (error) {
    logger.warn({ err: error }, 'Road router failed');
  }
  return estimateTravel(origin, destination);
}
