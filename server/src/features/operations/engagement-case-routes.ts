import { skipRequestSchema } from '@chef-hire/core/bookings/schemas';
import { createPageSchema } from '@chef-hire/core/common/pagination';
import { idParamsSchema } from '@chef-hire/core/common/scalars';
import { moveRequestSchema } from '@chef-hire/core/engagements/moves';
import { actionInputSchema } from '@chef-hire/core/operations/actions';
import {
  engagementCaseSchema,
  engagementListingSchema,
  engagementSearchSchema,
  mealWithdrawalSchema,
} from '@chef-hire/core/operations/engagement-cases';
import { refundInputSchema } from '@chef-hire/core/operations/refunds';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { OPERATOR_CONFIG, OPERATOR_TAGS, registerActionRoute } from './action-route';
import { moveEngagementAsOperator, skipVisitsAsOperator } from './move-engagement';
import { refundEngagement } from './refund-engagement';
import { resolveProblem } from './resolve-problem';
import { retrySettlement } from './retry-settlement';
import { searchEngagementCases } from './search-engagement-cases';
import { getEngagementCase } from './get-engagement-case';
import { withdrawMeal } from './withdraw-meal';

export function registerEngagementCaseRoutes(api: Api, context: Context): void {
  api.get(
    '/api/operator/engagements',
    {
      config: OPERATOR_CONFIG,
      schema: {
        operationId: 'searchEngagementCases',
        summary: "Find orders and bookings by short code or by the customer's contact",
        tags: OPERATOR_TAGS,
        querystring: engagementSearchSchema,
        response: { 200: createPageSchema(engagementListingSchema) },
      },
    },
    (request) => searchEngagementCases(context, request.query),
  );

  api.get(
    '/api/operator/engagements/:id',
    {
      config: OPERATOR_CONFIG,
      schema: {
        operationId: 'getEngagementCase',
        summary: 'Get an order or booking with its customer, reports and refundable money',
        tags: OPERATOR_TAGS,
        params: idParamsSchema,
        response: { 200: engagementCaseSchema },
      },
    },
    (request) => getEngagementCase(context, getViewer(request), request.params.id),
  );

  registerActionRoute(api, context, {
    url: '/api/operator/engagements/:id/moves',
    operationId: 'moveEngagementAsOperator',
    summary: 'Advance, finish or cancel an order or booking',
    body: moveRequestSchema,
    applyAction: moveEngagementAsOperator,
  });

  registerActionRoute(api, context, {
    url: '/api/operator/engagements/:id/skips',
    operationId: 'skipVisitsAsOperator',
    summary: 'Skip any planned visits and refund them. Safe to repeat',
    body: skipRequestSchema,
    applyAction: skipVisitsAsOperator,
  });

  registerActionRoute(api, context, {
    url: '/api/operator/engagements/:id/refunds',
    operationId: 'refundEngagement',
    summary: 'Refund a line, an amount or all that is left. Safe to repeat',
    body: refundInputSchema,
    applyAction: refundEngagement,
  });

  registerActionRoute(api, context, {
    url: '/api/operator/engagements/:id/settlement-retries',
    operationId: 'retrySettlement',
    summary: 'Retry a failed refund or capture now',
    body: actionInputSchema,
    applyAction: retrySettlement,
  });

  registerActionRoute(api, context, {
    url: '/api/operator/engagements/:id/meal-withdrawals',
    operationId: 'withdrawMeal',
    summary: "Take one of an order's meals off sale",
    body: mealWithdrawalSchema,
    applyAction: withdrawMeal,
  });

  registerActionRoute(api, context, {
    url: '/api/operator/problems/:id/resolution',
    operationId: 'resolveProblem',
    summary: 'Close a problem report. The reporter sees the reason as its outcome',
    body: actionInputSchema,
    applyAction: resolveProblem,
  });
}
