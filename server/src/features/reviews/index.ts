import type { Feature } from '../../platform/feature';
import { registerOwnReviewRoutes } from './own-review-routes';
import { registerPublicReviewRoutes } from './public-review-routes';

export { hideReview, lockCustomerReview } from './hide-review';
export { eraseReviewData, exportReviewData } from './personal-data';
export { presentPublicReview } from './present-public-review';

export const reviewsFeature: Feature = {
  routes: [registerOwnReviewRoutes, registerPublicReviewRoutes],
};
