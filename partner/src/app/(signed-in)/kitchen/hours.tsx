export { OpeningHoursScreen as default } from '../../../features/hours/opening-hours-screen';
