export { ProblemCard } from './problem-card';
export { ProblemReports } from './problem-reports';
export { ReportProblemScreen } from './report-problem-screen';
export { ReportReviewScreen } from './report-review-screen';
