import type { BookingDetails, Visit } from '@chef-hire/core/bookings/schemas';
import type { Role } from '@chef-hire/core/engagements/statuses';

export function findNextVisit({ visits }: BookingDetails): Visit | undefined {
  return visits.find(({ status }) => status === 'planned');
}

export function describeIngredients(
  includesIngredients: boolean,
  viewerRole: Role = 'customer',
): string {
  if (includesIngredients) {
    return `${viewerRole === 'chef' ? 'You buy' : 'The chef buys'} the ingredients, at no extra cost`;
  }
  return `${viewerRole === 'customer' ? 'You buy' : 'The customer buys'} the ingredients`;
}
