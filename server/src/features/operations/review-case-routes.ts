import { idParamsSchema } from '@chef-hire/core/common/scalars';
import {
  reviewCaseSchema,
  reviewDecisionInputSchema,
} from '@chef-hire/core/operations/review-cases';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { OPERATOR_CONFIG, OPERATOR_TAGS, registerActionRoute } from './action-route';
import { decideReview } from './decide-review';
import { getReviewCase } from './get-review-case';

export function registerReviewCaseRoutes(api: Api, context: Context): void {
  api.get(
    '/api/operator/reviews/:id',
    {
      config: OPERATOR_CONFIG,
      schema: {
        operationId: 'getReviewCase',
        summary: 'Get a review with its open reports',
        tags: OPERATOR_TAGS,
        params: idParamsSchema,
        response: { 200: reviewCaseSchema },
      },
    },
    (request) => getReviewCase(context.db, request.params.id),
  );

  registerActionRoute(api, context, {
    url: '/api/operator/reviews/:id/decisions',
    operationId: 'decideReview',
    summary: 'Hide or keep a review, and close its reports',
    body: reviewDecisionInputSchema,
    applyAction: decideReview,
  });
}
