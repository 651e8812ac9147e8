export { ReportReviewScreen as default } from '@chef-hire/kit/problems';
