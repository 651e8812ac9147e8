export { BookingSettingsScreen as default } from '../../../features/booking-settings/booking-settings-screen';
