export const INCLUDED_GUEST_COUNT = 4;

export interface BookingRates {
  hourlyRate: number;
  minHours: number;
  guestFee: number;
}

interface BookingSize {
  hours: number;
  guests: number;
  repeatWeeks: number;
}

export interface BookingEstimate {
  billedHours: number;
  extraGuestCount: number;
  visitPrice: number;
  total: number;
}

export function estimateBooking(rates: BookingRates, size: BookingSize): BookingEstimate {
  const billedHours = Math.max(size.hours, rates.minHours);
  const extraGuestCount = Math.max(0, size.guests - INCLUDED_GUEST_COUNT);
  const visitPrice = rates.hourlyRate * billedHours + rates.guestFee * extraGuestCount;
  return { billedHours, extraGuestCount, visitPrice, total: visitPrice * size.repeatWeeks };
}
