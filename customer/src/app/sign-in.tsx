export { CustomerSignInScreen as default } from '../features/sign-in/customer-sign-in-screen';
