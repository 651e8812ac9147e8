import { createListSchema, createPageSchema } from '@chef-hire/core/common/pagination';
import { idParamsSchema } from '@chef-hire/core/common/scalars';
import {
  engagementListQuerySchema,
  engagementSchema,
  engagementSummarySchema,
  inboxQuerySchema,
} from '@chef-hire/core/engagements/schemas';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { listEngagements } from './list-engagements';
import { viewEngagement, viewInbox } from './view-engagement';

const tags = ['Engagements'];

export function registerEngagementRoutes(api: Api, context: Context): void {
  api.get(
    '/api/engagements',
    {
      schema: {
        operationId: 'listEngagements',
        summary: 'List your orders and bookings, newest first',
        tags,
        querystring: engagementListQuerySchema,
        response: { 200: createPageSchema(engagementSummarySchema) },
      },
    },
    (request) => listEngagements(context.db, getViewer(request), request.query),
  );

  api.get(
    '/api/engagements/inbox',
    {
      schema: {
        operationId: 'getInbox',
        summary: "Get a chef's or courier's active engagements in full",
        tags,
        querystring: inboxQuerySchema,
        response: { 200: createListSchema(engagementSchema) },
      },
    },
    async (request) => ({
      items: await viewInbox(context, getViewer(request), request.query.role),
    }),
  );

  api.get(
    '/api/engagements/:id',
    {
      schema: {
        operationId: 'getEngagement',
        summary: 'Get an order or booking, with the moves that you may make',
        tags,
        params: idParamsSchema,
        response: { 200: engagementSchema },
      },
    },
    (request) => viewEngagement(context, getViewer(request), request.params.id),
  );
}
