import type { Feature } from '../../platform/feature';
import { registerFavouriteRoutes, registerSearchRoutes } from './routes';

export { eraseDiscoveryData, exportDiscoveryData } from './personal-data';

export const discoveryFeature: Feature = {
  routes: [registerSearchRoutes, registerFavouriteRoutes],
};
