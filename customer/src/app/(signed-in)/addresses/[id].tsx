export { EditAddressScreen as default } from '../../../features/addresses/address-screens';
