import type { Role, Status } from '../engagements/statuses';
import type { OrderDetails } from './schemas';

export type OrderPermissions = Pick<
  OrderDetails,
  'canReportDelay' | 'canAssignCourier' | 'canSharePosition'
>;

const IN_PROGRESS_STATUSES: readonly Status[] = ['accepted', 'preparing', 'out_for_delivery'];

/** What a person may do to an order without changing its status. */
export function getOrderPermissions(status: Status, role: Role): OrderPermissions {
  const isChefAtWork = role === 'chef' && IN_PROGRESS_STATUSES.includes(status);
  return {
    canReportDelay: isChefAtWork,
    canAssignCourier: isChefAtWork,
    canSharePosition: status === 'out_for_delivery' && (role === 'chef' || role === 'courier'),
  };
}
