import type { Feature } from '../../platform/feature';
import { registerReportRoutes } from './report-routes';

export { eraseOperationsData, exportOperationsData } from './personal-data';

export const operationsFeature: Feature = { routes: [registerReportRoutes] };
