export { ReviewCaseScreen as default } from '../../../../features/desk/review-case-screen';
