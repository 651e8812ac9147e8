import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import type {
  bookingSettingsSchema,
  KitchenAddress,
  KitchenDocuments,
  KitchenPhotos,
  KitchenProfile,
  NewKitchen,
  OpeningHours,
  ServiceArea,
} from '@chef-hire/core/chefs/kitchen-settings';
import type { ErrorBody } from '@chef-hire/core/common/errors';
import { api, fetchClient, invalidatePaths, queryClient, readData } from '@chef-hire/kit/data';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';

export type BookingSettings = z.infer<typeof bookingSettingsSchema>;

const kitchenQuery = api.queryOptions('get', '/api/kitchen', undefined, {
  meta: { isPersisted: true, liveTopics: ['account'] },
});

export function useKitchen(): UseQueryResult<Kitchen, ErrorBody> {
  return useQuery(kitchenQuery);
}

/** Every write responds with the whole kitchen, which replaces the cached one. */
async function cacheKitchen(pendingResponse: Promise<{ data?: Kitchen }>): Promise<void> {
  const kitchen = await readData(pendingResponse);
  await queryClient.cancelQueries({ queryKey: kitchenQuery.queryKey });
  queryClient.setQueryData(kitchenQuery.queryKey, kitchen);
}

export async function createKitchen(body: NewKitchen): Promise<void> {
  await cacheKitchen(fetchClient.POST('/api/kitchen', { body }));
  await invalidatePaths('/api/me');
}

export function submitApplication(): Promise<void> {
  return cacheKitchen(fetchClient.POST('/api/kitchen/application'));
}

export function saveProfile(body: KitchenProfile): Promise<void> {
  return cacheKitchen(fetchClient.PUT('/api/kitchen/profile', { body }));
}

export function savePhotos(body: KitchenPhotos): Promise<void> {
  return cacheKitchen(fetchClient.PUT('/api/kitchen/photos', { body }));
}

export function saveAddress(body: KitchenAddress): Promise<void> {
  return cacheKitchen(fetchClient.PUT('/api/kitchen/address', { body }));
}

export function saveServiceArea(body: ServiceArea): Promise<void> {
  return cacheKitchen(fetchClient.PUT('/api/kitchen/service-area', { body }));
}

export function saveDocuments(body: KitchenDocuments): Promise<void> {
  return cacheKitchen(fetchClient.PUT('/api/kitchen/documents', { body }));
}

export function saveOpeningHours(body: OpeningHours): Promise<void> {
  return cacheKitchen(fetchClient.PUT('/api/kitchen/opening-hours', { body }));
}

export function saveBookingSettings(body: BookingSettings): Promise<void> {
  return cacheKitchen(fetchClient.PUT('/api/kitchen/booking-settings', { body }));
}

/** Zero `minutes` ends the pause. */
export function pauseKitchen(minutes: number): Promise<void> {
  return cacheKitchen(fetchClient.PUT('/api/kitchen/pause', { body: { minutes } }));
}
