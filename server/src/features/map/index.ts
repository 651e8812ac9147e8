import type { Feature } from '../../platform/feature';
import { registerMapRoutes } from './routes';

export const mapFeature: Feature = { routes: [registerMapRoutes] };
