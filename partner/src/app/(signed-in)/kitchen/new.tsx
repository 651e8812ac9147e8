export { NewKitchenScreen as default } from '../../../features/application/new-kitchen-screen';
