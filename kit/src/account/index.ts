export { AccountActions } from './account-actions';
export { useLegalLinks } from './use-legal-links';
