import { memoize } from '@chef-hire/core/common/memoize';
import { formatMoney } from '@chef-hire/core/money/format-money';
import { DEVICE_LOCALE, DEVICE_REGION } from './locale';

/** The regions whose road distances are in miles, according to CLDR. */
const MILE_REGIONS: (string | null)[] = ['US', 'GB'];

export const DISTANCE_UNIT = MILE_REGIONS.includes(DEVICE_REGION)
  ? { symbol: 'mi', meters: 1609.344 }
  : { symbol: 'km', meters: 1000 };

const getNumberFormat = memoize(
  (digitCount: number) =>
    new Intl.NumberFormat(DEVICE_LOCALE, {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }),
);

export function formatNumber(value: number, fractionDigitCount = 0): string {
  return getNumberFormat(fractionDigitCount).format(value);
}

/** `amount` is in minor units. */
export function formatPrice(amount: number, currency: string): string {
  return formatMoney(amount, currency, DEVICE_LOCALE);
}

/** "1.1 mi" or "25 km". */
export function formatDistance(meters: number): string {
  const distance = meters / DISTANCE_UNIT.meters;
  return `${formatNumber(distance, distance < 10 ? 1 : 0)} ${DISTANCE_UNIT.symbol}`;
}
