import type { Feature } from '../../platform/feature';
import { registerOrderRoutes } from './routes';

export { followOrderMove } from './follow-order-move';
export { eraseOrderData } from './personal-data';
export { recheckOrder, releasePortions } from './reserve-order';

export const ordersFeature: Feature = {
  routes: [registerOrderRoutes],
};
