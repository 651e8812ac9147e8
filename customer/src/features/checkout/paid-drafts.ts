import { ApiError } from '@chef-hire/kit/data';
import { deleteBookingRequest } from '../booking/booking-store';
import { clearCart, getCart } from '../cart/cart-store';

/** The draft can no longer be saved, and Checkout shows what became of its payment. */
export function isPaymentStartedError(error: unknown): boolean {
  return error instanceof ApiError && ['payment_pending', 'already_paid'].includes(error.code);
}

/** Removes the cart or the booking request that became the engagement `id`. */
export function clearPaidDraft(id: string): void {
  if (getCart()?.orderId === id) clearCart();
  deleteBookingRequest(id);
}
