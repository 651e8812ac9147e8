import type { BookingDraftInput } from '@chef-hire/core/bookings/schemas';
import { createPersistedStore } from '@chef-hire/kit/data';

/** A booking form that has been edited and not paid. Like the cart, it survives a restart. */
export interface BookingRequest {
  chefId: string;
  /** It never changes, so that a retry cannot create a second booking. */
  draftId: string;
  values: Partial<BookingDraftInput>;
}

export const useBookingStore = createPersistedStore<{ requests: BookingRequest[] }>('bookings', {
  requests: [],
});

export function findBookingRequest(chefId: string): BookingRequest | undefined {
  return useBookingStore.getState().requests.find((request) => request.chefId === chefId);
}

export function saveBookingRequest(request: BookingRequest): void {
  useBookingStore.setState(({ requests }) => ({
    requests: [...requests.filter(({ chefId }) => chefId !== request.chefId), request],
  }));
}

export function deleteBookingRequest(draftId: string): void {
  useBookingStore.setState(({ requests }) => ({
    requests: requests.filter((request) => request.draftId !== draftId),
  }));
}
