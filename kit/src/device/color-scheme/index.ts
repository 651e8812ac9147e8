export { useColorScheme } from './use-color-scheme';
