import { courierInvitationSchema, courierSchema } from '@chef-hire/core/chefs/couriers';
import { DAY_MS } from '@chef-hire/core/common/durations';
import { createListSchema } from '@chef-hire/core/common/pagination';
import { idParamsSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import type { RateLimit } from '../../platform/rate-limiter';
import { getOwnChef } from './chef-rows';
import { inviteCourier, listCouriers, parseCourierContact, removeCourier } from './manage-couriers';

const tags = ['Chefs'];

/** An invitation sends a message to any contact that the chef types. */
const INVITATION_LIMIT: RateLimit = {
  name: 'courier_invitations',
  maxCount: 30,
  windowMs: DAY_MS,
  message: 'You have sent many invitations today. Try again tomorrow.',
};

export function registerCourierRoutes(api: Api, context: Context): void {
  api.get(
    '/api/kitchen/couriers',
    {
      schema: {
        operationId: 'listCouriers',
        summary: 'List your couriers',
        tags,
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
        tags,
        body: courierInvitationSchema,
        response: { 200: courierSchema },
      },
    },
    async (request) => {
      const viewer = getViewer(request);
      const { name, contact } = request.body;
      const authId = parseCourierContact(context, contact);
      await context.rateLimiter.consumeQuota(INVITATION_LIMIT, viewer.userId);
      return runTransaction(context, (tx) => inviteCourier(tx, viewer, { name, authId }));
    },
  );

  api.delete(
    '/api/kitchen/couriers/:id',
    {
      schema: {
        operationId: 'removeCourier',
        summary: 'Remove a courier. Their deliveries return to you',
        tags,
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
