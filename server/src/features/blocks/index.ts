import type { Feature } from '../../platform/feature';
import { registerBlockRoutes } from './routes';

export { isBlocked, matchBlock } from './check-block';
export { eraseBlockData, exportBlockData } from './personal-data';

export const blocksFeature: Feature = { routes: [registerBlockRoutes] };
