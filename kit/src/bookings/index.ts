export { BookingPriceLines } from './booking-price-lines';
export { BookingSummary } from './booking-summary';
export { describeIngredients, findNextVisit } from './format-booking';
export { MonthCalendar } from './month-calendar';
export { VisitList } from './visit-list';
