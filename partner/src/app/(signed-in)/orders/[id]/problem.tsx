export { ReportProblemScreen as default } from '@chef-hire/kit/problems';
