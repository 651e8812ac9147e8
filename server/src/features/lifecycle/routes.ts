import { skipRequestSchema } from '@chef-hire/core/bookings/schemas';
import { idParamsSchema } from '@chef-hire/core/common/scalars';
import { moveRequestSchema } from '@chef-hire/core/engagements/moves';
import { engagementSchema } from '@chef-hire/core/engagements/schemas';
import { paymentRequestSchema } from '@chef-hire/core/payments/card';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { viewEngagement } from '../engagements';
import { lockEngagementForParty, moveEngagement } from './move-engagement';
import { payEngagement } from './pay-engagement';
import { skipVisits } from './skip-visits';

const tags = ['Engagements'];

export function registerLifecycleRoutes(api: Api, context: Context): void {
  api.post(
    '/api/engagements/:id/payment',
    {
      schema: {
        operationId: 'payEngagement',
        summary: 'Pay for a draft. Safe to repeat',
        tags,
        params: idParamsSchema,
        body: paymentRequestSchema,
        response: { 200: engagementSchema },
      },
    },
    async (request) => {
      const viewer = getViewer(request);
      await payEngagement(context, viewer.userId, request.params.id, request.body);
      return viewEngagement(context, viewer, request.params.id);
    },
  );

  api.post(
    '/api/engagements/:id/moves',
    {
      schema: {
        operationId: 'moveEngagement',
        summary: 'Make one of the allowed moves',
        tags,
        params: idParamsSchema,
        body: moveRequestSchema,
        response: { 200: engagementSchema },
      },
    },
    async (request) => {
      const viewer = getViewer(request);
      await moveEngagement(context, viewer, request.params.id, request.body);
      return viewEngagement(context, viewer, request.params.id);
    },
  );

  api.post(
    '/api/bookings/:id/skips',
    {
      schema: {
        operationId: 'skipVisits',
        summary: 'Skip visits and refund them. Safe to repeat',
        tags,
        params: idParamsSchema,
        body: skipRequestSchema,
        response: { 200: engagementSchema },
      },
    },
    async (request) => {
      const viewer = getViewer(request);
      await runTransaction(context, async (tx) =>
        skipVisits(tx, await lockEngagementForParty(tx, request.params.id, viewer), request.body),
      );
      return viewEngagement(context, viewer, request.params.id);
    },
  );
}
