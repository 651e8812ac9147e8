import cardValidator from 'card-validator';
import { removeCardSeparators } from './card';

const DEFAULT_GAP_INDEXES = [4, 8, 12];

/** Groups the digits as the brand prints them. Text that is not a number is left for the schema to refuse. */
export function formatCardNumberInput(text: string): string {
  const digits = removeCardSeparators(text);
  if (!/^\d+$/.test(digits)) return text;

  const gapIndexes = cardValidator.number(digits).card?.gaps ?? DEFAULT_GAP_INDEXES;
  return Array.from(digits, (digit, index) =>
    gapIndexes.includes(index) ? ` ${digit}` : digit,
  ).join('');
}

/** Inserts the slash after the month, because a phone's number pad has none. */
export function formatCardExpiryInput(text: string): string {
  return text.replace(/^(0\d|1[0-2]|1(?=[3-9])|[2-9])(\d+)$/, '$1/$2');
}
