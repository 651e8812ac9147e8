export { NewAddressScreen as default } from '../../../features/addresses/address-screens';
