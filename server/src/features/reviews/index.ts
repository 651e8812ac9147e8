import type { Feature } from '../../platform/feature';
import { registerAuthorRoutes } from './author-routes';
import { registerChefReviewRoutes } from './chef-routes';

export { hideReview, lockCustomerReview } from './hide-review';
export { eraseReviewData, exportReviewData } from './personal-data';

export const reviewsFeature: Feature = { routes: [registerAuthorRoutes, registerChefReviewRoutes] };
