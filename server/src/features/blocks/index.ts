import type { Feature } from '../../platform/feature';
import { registerBlockRoutes } from './routes';

export { assertNotBlocked, isBlocked } from './assert-not-blocked';
export { eraseBlockData, exportBlockData } from './personal-data';

export const blocksFeature: Feature = { routes: [registerBlockRoutes] };
