export const INCLUDED_GUEST_COUNT = 4;

export interface BookingRates {
  hourlyRate: number;
  minHours: number;
  guestFee: number;
}

export interface BookingSize {
  hours: number;
  guests: number;
  repeatWeeks: number;
}

/** Every field but `total` describes one visit. */
interface BookingEstimate {
  billedHours: number;
  hoursPrice: number;
  extraGuestCount: number;
  extraGuestsPrice: number;
  visitPrice: number;
  total: number;
}

export function getBilledHours({ minHours }: BookingRates, hours: number): number {
  return Math.max(hours, minHours);
}

export function estimateBooking(rates: BookingRates, size: BookingSize): BookingEstimate {
  const billedHours = getBilledHours(rates, size.hours);
  const hoursPrice = rates.hourlyRate * billedHours;
  const extraGuestCount = Math.max(0, size.guests - INCLUDED_GUEST_COUNT);
  const extraGuestsPrice = rates.guestFee * extraGuestCount;
  const visitPrice = hoursPrice + extraGuestsPrice;
  const total = visitPrice * size.repeatWeeks;
  return { billedHours, hoursPrice, extraGuestCount, extraGuestsPrice, visitPrice, total };
}
