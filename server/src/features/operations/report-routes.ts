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
import { getEngagementForViewer } from '../engagements';
import { listProblemReports } from './problem-reports';
import { reportProblem } from './report-problem';
import { reportReview } from './report-review';

const sharedSchema = { tags: ['reports'], params: idParamsSchema };

export function registerReportRoutes(api: Api, context: Context): void {
  api.get(
    '/api/engagements/:id/problems',
    {
      schema: {
        ...sharedSchema,
        operationId: 'listProblemReports',
        summary: 'List the problems that you reported on an engagement, with their outcomes',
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
        ...sharedSchema,
        operationId: 'reportProblem',
        summary: 'Report a problem to the operators. Safe to repeat',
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
        ...sharedSchema,
        operationId: 'reportReview',
        summary: 'Report a public review to the operators. Safe to repeat',
        body: reviewReportInputSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await reportReview(context, getViewer(request).userId, request.params.id, request.body);
      return reply.status(204).send(null);
    },
  );
}
