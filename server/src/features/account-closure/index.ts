import type { Feature } from '../../platform/feature';
import { registerAccountClosureRoutes } from './routes';

export const accountClosureFeature: Feature = { routes: [registerAccountClosureRoutes] };
