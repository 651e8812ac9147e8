export { AccountActions } from './account-actions';
export { useInfoLinks } from './use-info-links';
