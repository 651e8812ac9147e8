import type { Availability, BookingDraft } from '@chef-hire/core/bookings/schemas';
import { MINUTE_MS } from '@chef-hire/core/common/durations';
import type { ErrorBody } from '@chef-hire/core/common/errors';
import { api, fetchClient, invalidatePaths, readData } from '@chef-hire/kit/data';
import { cacheEngagement } from '@chef-hire/kit/engagements';
import type { UseQueryResult } from '@tanstack/react-query';
import { isPaymentStartedError } from '../checkout/paid-drafts';

/** Polls, because other customers' bookings send this user no live event. */
export function useAvailability(chefId: string): UseQueryResult<Availability, ErrorBody> {
  return api.useQuery(
    'get',
    '/api/chefs/{id}/availability',
    { params: { path: { id: chefId } } },
    { refetchInterval: MINUTE_MS },
  );
}

export async function saveBookingDraft(id: string, draft: BookingDraft): Promise<void> {
  try {
    const engagement = await readData(
      fetchClient.PUT('/api/bookings/{id}', { params: { path: { id } }, body: draft }),
    );
    // No list shows a draft, so there is no reason to wait for the lists to refetch.
    void cacheEngagement(engagement);
  } catch (error) {
    if (isPaymentStartedError(error)) return;
    // The form applies the server's rules, so a refusal means that its data on the chef is stale.
    void invalidatePaths('/api/chefs/{id}');
    throw error;
  }
}
