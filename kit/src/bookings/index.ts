export { BookingPriceLines } from './booking-price-lines';
export { BookingSummary } from './booking-summary';
export { VisitList } from './visit-list';
