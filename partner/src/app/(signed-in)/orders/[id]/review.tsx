export { RateCustomerScreen as default } from '../../../../features/reviews/rate-customer-screen';
