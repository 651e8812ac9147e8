import { courierInvitationSchema, courierSchema } from '@chef-hire/core/chefs/couriers';
import { createListSchema } from '@chef-hire/core/common/pagination';
import { idParamsSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { getOwnChef } from './chef-rows';
import { inviteCourier, listCouriers, removeCourier } from './manage-couriers';

export function registerCourierRoutes(api: Api, context: Context): void {
  api.get(
    '/api/kitchen/couriers',
    {
      schema: {
        operationId: 'listCouriers',
        summary: 'List your couriers',
        tags: ['Kitchen'],
        response: { 200: createListSchema(courierSchema) },
      },
    },
    async (request) => {
      const chef = await getOwnChef(context.db, getViewer(request).userId);
      return { items: await listCouriers(context.db, chef.id) };
    },
  );

  api.post(
    '/api/kitchen/couriers',
    {
      schema: {
        operationId: 'inviteCourier',
        summary: 'Make whoever signs in with a contact your courier',
        tags: ['Kitchen'],
        body: courierInvitationSchema,
        response: { 200: courierSchema },
      },
    },
    (request) =>
      runTransaction(context, (tx) => inviteCourier(tx, getViewer(request), request.body)),
  );

  api.delete(
    '/api/kitchen/couriers/:id',
    {
      schema: {
        operationId: 'removeCourier',
        summary: 'Remove a courier. Their deliveries return to you',
        tags: ['Kitchen'],
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runTransaction(context, (tx) =>
        removeCourier(tx, getViewer(request), request.params.id),
      );
      return reply.status(204).send(null);
    },
  );
}
