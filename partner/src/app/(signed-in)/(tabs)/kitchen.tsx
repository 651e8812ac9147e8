export { KitchenTab as default } from '../../../features/kitchen/kitchen-tab';
