import { ApiError, createPersistedStore } from '@chef-hire/kit/data';
import { router, useLocalSearchParams } from 'expo-router';
import { deleteBookingRequest } from '../booking/booking-store';
import { clearCart, getCart } from '../cart/cart-store';

const MAX_PAID_ID_COUNT = 20;

const usePaidDraftStore = createPersistedStore<{ ids: string[] }>('paid-drafts', { ids: [] });

/** The draft can no longer be saved, and Checkout shows what became of its payment. */
export function isPaymentStartedError(error: unknown): boolean {
  return error instanceof ApiError && ['payment_pending', 'already_paid'].includes(error.code);
}

/** Removes the cart or the booking request that became the engagement `id`. */
export function clearPaidDraft(id: string): void {
  if (getCart()?.orderId === id) clearCart();
  deleteBookingRequest(id);
  usePaidDraftStore.setState(({ ids }) => ({ ids: [...ids, id].slice(-MAX_PAID_ID_COUNT) }));
}

/** Puts the draft's id in the cart's or booking form's URL, which is all that the history keeps after a reload. */
export function setRouteDraftId(draftId: string): void {
  router.setParams({ draftId });
}

/** True on a cart or a booking form that a browser's Back has restored after its payment. */
export function useIsRouteDraftPaid(): boolean {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  return usePaidDraftStore(({ ids }) => draftId !== undefined && ids.includes(draftId));
}
