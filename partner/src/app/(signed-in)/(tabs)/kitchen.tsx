export { KitchenScreen as default } from '../../../features/kitchen/kitchen-screen';
