import { formatCount } from '../common/text';
import type { Role } from '../engagements/statuses';
import { OCCASION_LABELS, type Occasion } from './schemas';

/** "Party for 6 guests". */
export function describeOccasion(booking: { occasion: Occasion; guests: number }): string {
  return `${OCCASION_LABELS[booking.occasion]} for ${formatCount(booking.guests, 'guest')}`;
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
