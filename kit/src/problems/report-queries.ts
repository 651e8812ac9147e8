import type { ErrorBody } from '@chef-hire/core/common/errors';
import type {
  ProblemInput,
  ProblemReport,
  ReviewReportInput,
} from '@chef-hire/core/operations/reports';
import type { UseQueryResult } from '@tanstack/react-query';
import { api, fetchClient, invalidatePaths } from '../data';

const PROBLEMS_PATH = '/api/engagements/{id}/problems';

export function useProblemReports(
  engagementId: string,
): UseQueryResult<{ items: ProblemReport[] }, ErrorBody> {
  return api.useQuery(
    'get',
    PROBLEMS_PATH,
    { params: { path: { id: engagementId } } },
    { meta: { liveTopics: ['engagements'] } },
  );
}

export async function reportProblem(engagementId: string, body: ProblemInput): Promise<void> {
  await fetchClient.POST(PROBLEMS_PATH, { params: { path: { id: engagementId } }, body });
  await invalidatePaths(PROBLEMS_PATH);
}

export async function reportReview(reviewId: string, body: ReviewReportInput): Promise<void> {
  await fetchClient.POST('/api/reviews/{id}/reports', { params: { path: { id: reviewId } }, body });
}
