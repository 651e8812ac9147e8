import type { Feature } from '../../platform/feature';
import { registerBookingRoutes } from './routes';
import { sendVisitReminders } from './send-reminders';

export { eraseBookingData } from './personal-data';
export { recheckBooking, releaseSlots } from './reserve-booking';
export { followBookingMove, listVisits, markVisitsSkipped, type VisitRecord } from './visits';

export const bookingsFeature: Feature = {
  routes: [registerBookingRoutes],
  sweeps: [sendVisitReminders],
};
