import { createPageSchema, pageQuerySchema } from '@chef-hire/core/common/pagination';
import { actionQuerySchema, operatorActionSchema } from '@chef-hire/core/operations/actions';
import { queueCountsSchema, queueItemSchema } from '@chef-hire/core/operations/queue';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { listActions } from './action-log';
import { OPERATOR_CONFIG, OPERATOR_TAGS } from './action-route';
import { getQueueCounts, listQueueItems } from './queue';

export function registerDeskRoutes(api: Api, context: Context): void {
  api.get(
    '/api/operator/queue',
    {
      config: OPERATOR_CONFIG,
      schema: {
        operationId: 'listQueueItems',
        summary: 'List what needs an operator, most urgent first',
        tags: OPERATOR_TAGS,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(queueItemSchema) },
      },
    },
    (request) => listQueueItems(context, request.query.cursor),
  );

  api.get(
    '/api/operator/queue/counts',
    {
      config: OPERATOR_CONFIG,
      schema: {
        operationId: 'getQueueCounts',
        summary: "Count the queue's items and the chefs who wait for a decision",
        tags: OPERATOR_TAGS,
        response: { 200: queueCountsSchema },
      },
    },
    () => getQueueCounts(context),
  );

  api.get(
    '/api/operator/actions',
    {
      config: OPERATOR_CONFIG,
      schema: {
        operationId: 'listOperatorActions',
        summary: 'List what operators did and why, newest first',
        tags: OPERATOR_TAGS,
        querystring: actionQuerySchema,
        response: { 200: createPageSchema(operatorActionSchema) },
      },
    },
    (request) => listActions(context.db, request.query),
  );
}
