export { useIsAppActive } from './use-is-app-active';
