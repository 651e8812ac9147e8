import { createListSchema } from '@chef-hire/core/common/pagination';
import { engagementSchema, inboxQuerySchema } from '@chef-hire/core/engagements/schemas';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { viewInbox } from './view-inbox';

const tags = ['Engagements'];

export function registerInboxRoutes(api: Api, context: Context): void {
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
}
