import { formatCount } from '../common/text';
import { OCCASION_LABELS, type Occasion } from './schemas';

/** "Party for 6 guests". */
export function describeOccasion(booking: { occasion: Occasion; guests: number }): string {
  return `${OCCASION_LABELS[booking.occasion]} for ${formatCount(booking.guests, 'guest')}`;
}
