export { BookingPriceLines } from './booking-price-lines';
export { BookingSummary } from './booking-summary';
export { findNextVisit } from './find-next-visit';
export { VisitList } from './visit-list';
