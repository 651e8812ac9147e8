export { getCurrentPosition, watchPosition } from './position';
