export { RatingBreakdown } from './rating-breakdown';
export { ReviewCard, ReviewContent } from './review-card';
export { ReviewList } from './review-list';
export { replyToReview, saveReview, useChefReviews, useOwnReview } from './review-queries';
