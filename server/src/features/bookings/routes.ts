import { availabilitySchema, bookingDraftSchema } from '@chef-hire/core/bookings/schemas';
import { idParamsSchema } from '@chef-hire/core/common/scalars';
import { engagementSchema } from '@chef-hire/core/engagements/schemas';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { getActiveChef } from '../chefs';
import { viewEngagement } from '../engagements';
import { createCalendarFile } from './create-calendar-file';
import { getBookingCalendar } from './get-booking-calendar';
import { saveBookingDraft } from './save-booking-draft';

const tags = ['Bookings'];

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
        ...(await getBookingCalendar(context.db, chef, now)),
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

  api.get(
    '/api/bookings/:id/visits.ics',
    {
      schema: {
        operationId: 'exportVisits',
        summary: "Download a booking's visits as an iCalendar file",
        tags,
        params: idParamsSchema,
        response: {
          200: {
            description: 'One event for each visit',
            content: { 'text/calendar': { schema: z.string() } },
          },
        },
      },
    },
    async (request, reply) => {
      const engagement = await viewEngagement(context, getViewer(request), request.params.id);
      const calendarFile = createCalendarFile(engagement);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="visits.ics"')
        .send(calendarFile);
    },
  );
}
