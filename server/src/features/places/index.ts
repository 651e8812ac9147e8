import type { Feature } from '../../platform/feature';
import { importPlaces } from './import-places';
import { registerPlaceRoutes } from './routes';

export { listRegionsByCode } from './list-regions-by-code';
export { resolveAddress } from './resolve-address';

export const placesFeature: Feature = { initialize: importPlaces, routes: [registerPlaceRoutes] };
