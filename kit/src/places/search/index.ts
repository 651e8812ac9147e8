// An entry point of its own, so that the first screen does not download the address form.
export { fetchNearestPlace } from './place-queries';
export { PlaceSearch } from './place-search';
