import { idParamsSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import { engagementSchema } from '@chef-hire/core/engagements/schemas';
import { cookListSchema } from '@chef-hire/core/orders/cook-list';
import {
  courierAssignmentSchema,
  delaySchema,
  orderDraftSchema,
  orderQuoteSchema,
} from '@chef-hire/core/orders/schemas';
import { pointSchema } from '@chef-hire/core/places/geometry';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { getOwnChef } from '../chefs';
import { viewEngagement } from '../engagements';
import { assignCourier } from './assign-courier';
import { getCookList } from './get-cook-list';
import { quoteOrder } from './quote-order';
import { reportDelay } from './report-delay';
import { saveOrderDraft } from './save-order-draft';
import { sharePosition } from './share-position';

const tags = ['Orders'];

export function registerOrderRoutes(api: Api, context: Context): void {
  api.post(
    '/api/orders/quote',
    {
      schema: {
        operationId: 'quoteOrder',
        summary: 'Price a cart, and list its problems and delivery windows',
        tags,
        body: orderDraftSchema,
        response: { 200: orderQuoteSchema },
      },
    },
    (request) => quoteOrder(context, getViewer(request).userId, request.body),
  );

  api.put(
    '/api/orders/:id',
    {
      schema: {
        operationId: 'saveOrderDraft',
        summary: 'Create or replace a draft order, under an id that you generate',
        tags,
        params: idParamsSchema,
        body: orderDraftSchema,
        response: { 200: engagementSchema },
      },
    },
    async (request) => {
      const viewer = getViewer(request);
      await saveOrderDraft(context, viewer.userId, request.params.id, request.body);
      return viewEngagement(context, viewer, request.params.id);
    },
  );

  api.get(
    '/api/kitchen/cook-list',
    {
      schema: {
        operationId: 'getCookList',
        summary: 'List what you have left to cook, by day and meal',
        tags,
        response: { 200: cookListSchema },
      },
    },
    async (request) => {
      const chef = await getOwnChef(context.db, getViewer(request).userId);
      return getCookList(context.db, chef, context.clock.now());
    },
  );

  api.put(
    '/api/orders/:id/delay',
    {
      schema: {
        operationId: 'reportDelay',
        summary: 'Say how late an order is running',
        tags,
        params: idParamsSchema,
        body: delaySchema,
        response: { 200: engagementSchema },
      },
    },
    async (request) => {
      const viewer = getViewer(request);
      await runTransaction(context, (tx) =>
        reportDelay(tx, viewer, request.params.id, request.body.delayMinutes),
      );
      return viewEngagement(context, viewer, request.params.id);
    },
  );

  api.put(
    '/api/orders/:id/courier',
    {
      schema: {
        operationId: 'assignCourier',
        summary: 'Choose who delivers an order',
        tags,
        params: idParamsSchema,
        body: courierAssignmentSchema,
        response: { 200: engagementSchema },
      },
    },
    async (request) => {
      const viewer = getViewer(request);
      await runTransaction(context, (tx) =>
        assignCourier(tx, viewer, request.params.id, request.body.courierId),
      );
      return viewEngagement(context, viewer, request.params.id);
    },
  );

  api.put(
    '/api/orders/:id/position',
    {
      schema: {
        operationId: 'sharePosition',
        summary: 'Share your position while you deliver an order',
        tags,
        params: idParamsSchema,
        body: pointSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await sharePosition(context, getViewer(request), request.params.id, request.body);
      return reply.status(204).send(null);
    },
  );
}
