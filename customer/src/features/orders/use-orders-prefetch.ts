import { useEngagementList } from '@chef-hire/kit/engagements';
import { useEffect } from 'react';
import { useBookingStore } from '../booking/booking-store';
import { useCartStore } from '../cart/cart-store';
import { clearPaidDraft } from '../checkout/paid-drafts';

/**
 * Keeps both lists cached, so that Orders and Review open offline without an earlier visit. It also
 * clears a cart or a booking request that was paid while the app was closing.
 */
export function useOrdersPrefetch(): void {
  const activePages = useEngagementList({ state: 'active' }).data?.pages ?? [];
  const pastPages = useEngagementList({ state: 'past' }).data?.pages ?? [];
  const cartOrderId = useCartStore(({ cart }) => cart?.orderId);
  const bookingRequests = useBookingStore(({ requests }) => requests);

  const draftIds = [cartOrderId, ...bookingRequests.map(({ draftId }) => draftId)];
  const paidDraftId = [...activePages, ...pastPages]
    .flatMap(({ items }) => items)
    .find(({ id }) => draftIds.includes(id))?.id;
  useEffect(() => {
    if (paidDraftId) clearPaidDraft(paidDraftId);
  }, [paidDraftId]);
}
