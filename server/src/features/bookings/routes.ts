import { availabilitySchema, bookingDraftSchema } from '@chef-hire/core/bookings/schemas';
import { idParamsSchema } from '@chef-hire/core/common/scalars';
import { engagementSchema } from '@chef-hire/core/engagements/schemas';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { getActiveChef } from '../chefs';
import { viewEngagement } from '../engagements';
import { loadBookingCalendar } from './load-calendar';
import { saveBookingDraft } from './save-booking-draft';

const tags = ['bookings'];

export function registerBookingRoutes(api: Api, context: Context): void {
  api.get(
    '/api/chefs/:id/availability',
    {
      schema: {
        operationId: 'getAvailability',
        summary: "Get a chef's booking hours, days off and busy times",
        tags,
        params: idParamsSchema,
        response: { 200: availabilitySchema },
      },
    },
    async (request) => {
      const now = context.clock.now();
      const chef = await getActiveChef(context.db, request.params.id);
      return {
        ...(await loadBookingCalendar(context.db, chef, now)),
        serverTime: now.toISOString(),
      };
    },
  );

  api.put(
    '/api/bookings/:id',
    {
      schema: {
        operationId: 'saveBookingDraft',
        summary: 'Create or replace a draft booking, under an id that you generate',
        tags,
        params: idParamsSchema,
        body: bookingDraftSchema,
        response: { 200: engagementSchema },
      },
    },
    async (request) => {
      const viewer = getViewer(request);
      await saveBookingDraft(context, viewer.userId, request.params.id, request.body);
      return viewEngagement(context, viewer, request.params.id);
    },
  );
}
