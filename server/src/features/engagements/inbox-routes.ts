import { agendaEntrySchema, agendaQuerySchema } from '@chef-hire/core/bookings/agenda';
import { createListSchema, createPageSchema } from '@chef-hire/core/common/pagination';
import { inboxEntrySchema, inboxSectionQuerySchema } from '@chef-hire/core/engagements/inbox';
import { engagementSchema } from '@chef-hire/core/engagements/schemas';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { listAgenda } from './list-agenda';
import { listInboxEntries, listInboxSection } from './view-inbox';

const tags = ['Engagements'];

export function registerInboxRoutes(api: Api, context: Context): void {
  api.get(
    '/api/engagements/inbox/entries',
    {
      schema: {
        operationId: 'listInboxEntries',
        summary: 'List the id and section of all your active work as a chef or courier',
        tags,
        response: { 200: createListSchema(inboxEntrySchema) },
      },
    },
    async (request) => ({ items: await listInboxEntries(context, getViewer(request)) }),
  );

  api.get(
    '/api/engagements/inbox',
    {
      schema: {
        operationId: 'listInboxSection',
        summary: 'List one section of your active work in full, most urgent first',
        tags,
        querystring: inboxSectionQuerySchema,
        response: { 200: createPageSchema(engagementSchema) },
      },
    },
    (request) => listInboxSection(context, getViewer(request), request.query),
  );

  api.get(
    '/api/engagements/agenda',
    {
      schema: {
        operationId: 'listAgenda',
        summary: "List your kitchen's visits and orders placed ahead, in and around one month",
        tags,
        querystring: agendaQuerySchema,
        response: { 200: createListSchema(agendaEntrySchema) },
      },
    },
    async (request) => ({
      items: await listAgenda(context, getViewer(request), request.query.month),
    }),
  );
}
