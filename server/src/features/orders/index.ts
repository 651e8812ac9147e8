import type { Feature } from '../../platform/feature';
import { registerCartRoutes, registerCookListRoute, registerDeliveryRoutes } from './routes';

export { followOrderMove } from './follow-order-move';
export { eraseOrderData } from './personal-data';
export { recheckOrder, releasePortions } from './reserve-order';

export const ordersFeature: Feature = {
  routes: [registerCartRoutes, registerCookListRoute, registerDeliveryRoutes],
};
