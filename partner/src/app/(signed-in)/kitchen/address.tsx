export { AddressScreen as default } from '../../../features/kitchen/address-screen';
