import { kitchenSchema } from '@chef-hire/core/chefs/kitchen';
import {
  bookingSettingsSchema,
  openingHoursSchema,
  pauseSchema,
} from '@chef-hire/core/chefs/kitchen-settings';
import { addMilliseconds, MINUTE_MS } from '@chef-hire/core/common/durations';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { updateChef } from './chef-rows';
import { editKitchen } from './edit-kitchen';

const tags = ['Chefs'];

export function registerScheduleRoutes(api: Api, context: Context): void {
  api.put(
    '/api/kitchen/opening-hours',
    {
      schema: {
        operationId: 'updateOpeningHours',
        summary: 'Set your weekly opening hours',
        tags,
        body: openingHoursSchema,
        response: { 200: kitchenSchema },
      },
    },
    (request) =>
      editKitchen(context, getViewer(request), (tx, chef) =>
        updateChef(tx, chef.id, { openingHours: JSON.stringify(request.body.openingHours) }),
      ),
  );

  api.put(
    '/api/kitchen/pause',
    {
      schema: {
        operationId: 'pauseKitchen',
        summary: 'Pause new orders for a while, or resume them',
        tags,
        body: pauseSchema,
        response: { 200: kitchenSchema },
      },
    },
    (request) =>
      editKitchen(context, getViewer(request), (tx, chef) => {
        const { minutes } = request.body;
        const pausedUntil = minutes === 0 ? null : addMilliseconds(tx.now, minutes * MINUTE_MS);
        return updateChef(tx, chef.id, { pausedUntil });
      }),
  );

  api.put(
    '/api/kitchen/booking-settings',
    {
      schema: {
        operationId: 'updateBookingSettings',
        summary: 'Set your booking terms, booking hours and days off',
        tags,
        body: bookingSettingsSchema,
        response: { 200: kitchenSchema },
      },
    },
    (request) =>
      editKitchen(context, getViewer(request), (tx, chef) =>
        updateChef(tx, chef.id, {
          ...request.body,
          bookingHours: JSON.stringify(request.body.bookingHours),
        }),
      ),
  );
}
