export { ReviewsScreen as default } from '../../../features/reviews/reviews-screen';
