export { EngagementCaseScreen as default } from '../../../../features/desk/engagement-case-screen';
