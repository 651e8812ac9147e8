export { fetchNearestPlace } from './place-queries';
export { PlaceSearch } from './place-search';
