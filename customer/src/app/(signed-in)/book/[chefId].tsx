export { BookingRequestScreen as default } from '../../../features/booking/booking-request-screen';
