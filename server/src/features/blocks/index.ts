import type { Feature } from '../../platform/feature';
import { registerBlockRoutes } from './routes';

export { assertNotBlocked, isBlocked } from './check-block';
export { eraseBlockData, exportBlockData } from './personal-data';

export const blocksFeature: Feature = { routes: [registerBlockRoutes] };
