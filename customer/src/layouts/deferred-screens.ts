// These screens form one chunk of the web build. With a chunk for each, Expo would move all the
// code that they share into the first download. A tab, a screen that starts a visit, or one that
// must open offline does not belong here.
export { BlockedScreen, ConversationScreen } from '@chef-hire/kit/messages';
export { ReportProblemScreen, ReportReviewScreen } from '@chef-hire/kit/problems';
export { EditAddressScreen, NewAddressScreen } from '../features/addresses/address-screens';
export { BookingRequestScreen } from '../features/booking/booking-request-screen';
export { CartScreen } from '../features/cart/cart-screen';
export { CheckoutScreen } from '../features/checkout/checkout-screen';
export { FavouritesScreen } from '../features/favourites/favourites-screen';
export { ReceiptScreen } from '../features/orders/receipt-screen';
export { EditProfileScreen } from '../features/profile/edit-profile-screen';
export { WelcomeScreen } from '../features/profile/welcome-screen';
export { ChefReviewsScreen } from '../features/reviews/chef-reviews-screen';
export { TrackingScreen } from '../features/tracking/tracking-screen';
