import type { Feature } from '../../platform/feature';
import { registerChefCaseRoutes } from './chef-case-routes';
import { registerDeskRoutes } from './desk-routes';
import { registerEngagementCaseRoutes } from './engagement-case-routes';
import { registerReportRoutes } from './report-routes';
import { registerReviewCaseRoutes } from './review-case-routes';

export { eraseOperationsData, exportOperationsData } from './personal-data';

export const operationsFeature: Feature = {
  routes: [
    registerReportRoutes,
    registerDeskRoutes,
    registerChefCaseRoutes,
    registerEngagementCaseRoutes,
    registerReviewCaseRoutes,
  ],
};
