import type { bookingSettingsSchema } from '@chef-hire/core/chefs/kitchen-settings';
import { fetchClient } from '@chef-hire/kit/data';
import type * as z from 'zod';
import { storeKitchen } from '../kitchen/kitchen-queries';

export type BookingSettings = z.infer<typeof bookingSettingsSchema>;

export function saveBookingSettings(body: BookingSettings): Promise<void> {
  return storeKitchen(fetchClient.PUT('/api/kitchen/booking-settings', { body }));
}
