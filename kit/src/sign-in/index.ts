export { DinnerTableIllustration } from './dinner-table-illustration';
export { SignInScreen } from './sign-in-screen';
