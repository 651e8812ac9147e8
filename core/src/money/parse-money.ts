import type { ParseResult } from '../common/parse-result';
import { getMinorUnitDigits, MAX_AMOUNT } from './amounts';
import { formatMoney } from './format-money';

/** Each pattern captures the whole units and the fraction. */
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERNS = [
  // 1,200.50 and 1,20,000
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  // 1.200,50. A bare 1.200 is excluded: it may be 1.20 with a stray digit.
  /^(?!\d+\.\d+$)([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  // 1 200,50 and 1'200.50
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];

/** The symbol of any other currency is kept, so that "50¢" is refused instead of parsed as $50. */
function removeCurrency(text: string, currency: string): string {
  const formattedZero = formatMoney(0, currency);
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, ' ')
    .replace(/[A-Z]*\p{Sc}/u, (symbol) => (formattedZero.includes(symbol) ? ' ' : symbol))
    .trim();
}

/** Formats minor units without symbol or grouping, such as "12.50", for text fields and spreadsheets. */
export function formatDecimalAmount(amount: number, currency: string): string {
  const digitCount = getMinorUnitDigits(currency);
  return (amount / 10 ** digitCount).toFixed(digitCount);
}

/** Parses an amount as people type it into minor units. A point or a comma can be the decimal mark. */
export function parseMoney(text: string, currency: string): ParseResult<number> {
  const digitCount = getMinorUnitDigits(currency);
  const numberText = removeCurrency(text, currency);
  const example = formatDecimalAmount(1250, currency);

  const matches = [UNGROUPED_PATTERN, ...GROUPED_PATTERNS]
    .map((pattern) => pattern.exec(numberText))
    .filter((match) => match !== null);
  if (matches.length === 0 || !/\d/.test(numberText)) {
    return { error: `Enter an amount such as ${example}.` };
  }

  const match = matches.find(([, , fraction = '']) => fraction.length <= digitCount);
  if (!match) return { error: `Too many decimals. Enter an amount such as ${example}.` };

  const [, wholeUnits = '', fraction = ''] = match;
  const value = Number(wholeUnits.replace(/\D/g, '') + fraction.padEnd(digitCount, '0'));
  return value > MAX_AMOUNT ? { error: 'This amount is too large.' } : { value };
}
