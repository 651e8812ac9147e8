import type { Feature } from '../../platform/feature';
import { registerEarningsRoutes } from './routes';

export { getBalance, listOpenBalances } from './balances';
export { exportEarningsData } from './personal-data';
export { recordPayout } from './record-payout';

export const earningsFeature: Feature = { routes: [registerEarningsRoutes] };
