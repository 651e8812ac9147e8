import { getOrderPermissions, type OrderPermissions } from '@chef-hire/core/orders/permissions';
import { ConflictError, NotFoundError } from '../../platform/errors';
import type { EngagementAccess } from '../engagements';

const REFUSALS: Record<keyof OrderPermissions, string> = {
  canReportDelay: 'Only the chef can report a delay, between accepting and delivering.',
  canAssignCourier: 'Only the chef can assign a courier, between accepting and delivering.',
  canSharePosition: 'A position is shared only by whoever delivers, while the order is on its way.',
};

export function assertOrderPermission(
  { engagement, role }: EngagementAccess,
  permission: keyof OrderPermissions,
): void {
  if (engagement.kind !== 'order') throw new NotFoundError('order');
  if (!getOrderPermissions(engagement.status, role)[permission]) {
    throw new ConflictError('not_allowed', REFUSALS[permission]);
  }
}
