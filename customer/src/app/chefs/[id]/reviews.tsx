export { ChefReviewsScreen as default } from '../../../features/reviews/chef-reviews-screen';
