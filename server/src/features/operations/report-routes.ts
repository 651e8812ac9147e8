import { HOUR_MS } from '@chef-hire/core/common/durations';
import { createListSchema } from '@chef-hire/core/common/pagination';
import { idParamsSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import {
  problemInputSchema,
  problemReportSchema,
  reviewReportInputSchema,
} from '@chef-hire/core/operations/reports';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import type { RateLimit } from '../../platform/rate-limiter';
import { getEngagementForViewer } from '../engagements';
import { listProblemReports } from './list-problem-reports';
import { reportProblem } from './report-problem';
import { reportReview } from './report-review';

const tags = ['Reports'];

const REVIEW_REPORT_LIMIT: RateLimit = {
  name: 'review_reports',
  maxCount: 30,
  windowMs: HOUR_MS,
  message: "You've reported many reviews. Try again in an hour.",
};

export function registerReportRoutes(api: Api, context: Context): void {
  api.get(
    '/api/engagements/:id/problems',
    {
      schema: {
        operationId: 'listProblemReports',
        summary: 'List the problems that you reported on an engagement, with their outcomes',
        tags,
        params: idParamsSchema,
        response: { 200: createListSchema(problemReportSchema) },
      },
    },
    async (request) => {
      const viewer = getViewer(request);
      const { engagement } = await getEngagementForViewer(context.db, request.params.id, viewer);
      const filter = { engagementId: engagement.id, reporterId: viewer.userId };
      return { items: await listProblemReports(context.db, filter) };
    },
  );

  api.post(
    '/api/engagements/:id/problems',
    {
      schema: {
        operationId: 'reportProblem',
        summary: 'Report a problem to the operators. Safe to repeat',
        tags,
        params: idParamsSchema,
        body: problemInputSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runTransaction(context, (tx) =>
        reportProblem(tx, getViewer(request), request.params.id, request.body),
      );
      return reply.status(204).send(null);
    },
  );

  api.post(
    '/api/reviews/:id/reports',
    {
      schema: {
        operationId: 'reportReview',
        summary: 'Report a public review to the operators. Safe to repeat',
        tags,
        params: idParamsSchema,
        body: reviewReportInputSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getViewer(request);
      await context.rateLimiter.consumeQuota(REVIEW_REPORT_LIMIT, userId);
      await runTransaction(context, (tx) =>
        reportReview(tx, userId, request.params.id, request.body),
      );
      return reply.status(204).send(null);
    },
  );
}
