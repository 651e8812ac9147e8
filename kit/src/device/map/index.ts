export { CourierMap } from './courier-map';
export { PinMap } from './pin-map';
