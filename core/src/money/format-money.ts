import { memoize } from '../common/memoize';
import { getMinorUnitDigits } from './amounts';

/** Constructing an `Intl.NumberFormat` costs far more than using one. */
const getMoneyFormatter = memoize((currency: string, locale: string) => {
  const digitCount = getMinorUnitDigits(currency);
  const numberFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
  return (amount: number) => numberFormat.format(amount / 10 ** digitCount);
});

/** `amount` is in minor units. The server, which does not know the reader's locale, omits `locale`. */
export function formatMoney(amount: number, currency: string, locale = 'en-US'): string {
  return getMoneyFormatter(currency, locale)(amount);
}
