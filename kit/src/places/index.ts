export { AddressFields, EMPTY_ADDRESS } from './address-fields';
export { PlaceSearch } from './place-search';
