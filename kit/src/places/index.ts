export { AddressFields, EMPTY_ADDRESS } from './address-fields';
