import { createPageSchema, pageQuerySchema } from '@chef-hire/core/common/pagination';
import { idParamsSchema } from '@chef-hire/core/common/scalars';
import { chefBalanceSchema, payoutInputSchema } from '@chef-hire/core/earnings/earnings';
import {
  chefCaseSchema,
  chefDecisionInputSchema,
  chefListingSchema,
  chefQuerySchema,
} from '@chef-hire/core/operations/chef-cases';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { listOpenBalances } from '../earnings';
import { OPERATOR_CONFIG, OPERATOR_TAGS, registerActionRoute } from './action-route';
import { decideChef } from './decide-chef';
import { recordChefPayout } from './record-chef-payout';
import { searchChefCases } from './search-chef-cases';
import { getChefCase } from './get-chef-case';

export function registerChefCaseRoutes(api: Api, context: Context): void {
  api.get(
    '/api/operator/chefs',
    {
      config: OPERATOR_CONFIG,
      schema: {
        operationId: 'searchChefCases',
        summary: 'List the verification queue, or find any chef',
        tags: OPERATOR_TAGS,
        querystring: chefQuerySchema,
        response: { 200: createPageSchema(chefListingSchema) },
      },
    },
    (request) => searchChefCases(context, request.query),
  );

  api.get(
    '/api/operator/chefs/:id',
    {
      config: OPERATOR_CONFIG,
      schema: {
        operationId: 'getChefCase',
        summary: "Get a chef's application, verification images and balance",
        tags: OPERATOR_TAGS,
        params: idParamsSchema,
        response: { 200: chefCaseSchema },
      },
    },
    (request) => getChefCase(context.db, request.params.id),
  );

  api.get(
    '/api/operator/balances',
    {
      config: OPERATOR_CONFIG,
      schema: {
        operationId: 'listOpenBalances',
        summary: 'List the chefs whose balance is not zero',
        tags: OPERATOR_TAGS,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(chefBalanceSchema) },
      },
    },
    (request) => listOpenBalances(context.db, request.query.cursor),
  );

  registerActionRoute(api, context, {
    url: '/api/operator/chefs/:id/decisions',
    operationId: 'decideChef',
    summary: 'Admit, verify, reject, suspend or reinstate a chef',
    body: chefDecisionInputSchema,
    applyAction: decideChef,
  });

  registerActionRoute(api, context, {
    url: '/api/operator/chefs/:id/payouts',
    operationId: 'recordPayout',
    summary: 'Record money that was paid to a chef outside the app. Safe to repeat',
    body: payoutInputSchema.omit({ chefId: true }),
    applyAction: recordChefPayout,
  });
}
