export { PartnerSignInScreen as default } from '../features/sign-in/partner-sign-in-screen';
