export { CouriersScreen as default } from '../../../features/couriers/couriers-screen';
