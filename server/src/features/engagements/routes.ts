import { createPageSchema } from '@chef-hire/core/common/pagination';
import { idParamsSchema } from '@chef-hire/core/common/scalars';
import {
  engagementListQuerySchema,
  engagementSchema,
  engagementSummarySchema,
} from '@chef-hire/core/engagements/schemas';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { listEngagements } from './list-engagements';
import { viewEngagement } from './view-engagement';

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
