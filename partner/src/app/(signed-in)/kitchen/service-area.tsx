export { ServiceAreaScreen as default } from '../../../features/kitchen/service-area-screen';
