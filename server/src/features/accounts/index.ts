import type { Feature } from '../../platform/feature';
import { registerAddressRoutes } from './address-routes';
import { registerProfileRoutes } from './profile-routes';

export { selectOwnAddress } from './addresses';
export { isEmailContact, isPhoneNumberInCountries, parseContact } from './contacts';
export { exportObject, exportRow, exportRows } from './export-rows';
export { eraseAccountData, exportAccountData } from './personal-data';
export { canReachContact, sendToContact } from './send-to-contact';
export { findOrCreateUser, lockUser, setUserRating } from './users';

export const accountsFeature: Feature = { routes: [registerProfileRoutes, registerAddressRoutes] };
