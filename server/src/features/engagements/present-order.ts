import { getFirstName } from '@chef-hire/core/accounts/names';
import { formatInstant } from '@chef-hire/core/common/scalars';
import { findAllergenMatches } from '@chef-hire/core/diet/allergen-matches';
import type { Role } from '@chef-hire/core/engagements/statuses';
import { getOrderPermissions } from '@chef-hire/core/orders/permissions';
import type { OrderDetails, OrderLine } from '@chef-hire/core/orders/schemas';
import type { EngagementDetailRow } from './detail-query';
import { canSeeDietaryData, canSeeKitchenAddress } from './visibility';

function presentLines(row: EngagementDetailRow, role: Role): OrderLine[] {
  return row.lines.map((line) =>
    canSeeDietaryData(role)
      ? { allergenMatches: findAllergenMatches(line, row.allergens), ...line }
      : { ...line, note: '', containsAllergens: [], mayContainAllergens: [], allergenMatches: [] },
  );
}

export function presentOrder(row: EngagementDetailRow, role: Role, now: Date): OrderDetails | null {
  if (!row.order) return null;
  const { courierId, courierName, courierLat, courierLng, windowStartAt, etaAt, ...order } =
    row.order;
  return {
    lines: presentLines(row, role),
    windowStartAt: windowStartAt && formatInstant(windowStartAt),
    // A draft can keep the ETA of a payment that failed.
    etaAt: etaAt && row.status !== 'draft' ? formatInstant(etaAt) : null,
    courier: courierId ? { id: courierId, firstName: getFirstName(courierName ?? '') } : null,
    courierPosition:
      courierLat === null || courierLng === null ? null : { lat: courierLat, lng: courierLng },
    pickupAddress: canSeeKitchenAddress(row, role, now) ? row.kitchenAddress : null,
    ...order,
    ...getOrderPermissions(row.status, role),
  };
}
