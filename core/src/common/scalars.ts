import * as z from 'zod';

export const idSchema = z.uuid('This is not a valid id.').toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** PostgreSQL rejects year 0, which ISO 8601 allows. */
const SUPPORTED_YEAR_PATTERN = /^2\d{3}-/;

/** A UTC instant, such as `2027-02-21T16:00:00.000Z`. */
export const instantSchema = z.iso
  .datetime('Enter a date and time.')
  .refine((value) => SUPPORTED_YEAR_PATTERN.test(value), 'Check the year.');

/** A calendar date without a zone, such as `2027-02-21`. */
export const dateSchema = z.iso
  .date('Enter a date.')
  .refine((value) => SUPPORTED_YEAR_PATTERN.test(value), 'Check the year.');

/** A boolean in a query string. */
export const queryBooleanSchema = z.stringbool({ error: 'Use true or false.' });

/** A number in a query string. An empty one is refused, whereas coercion would read it as 0. */
export const queryNumberSchema = z.preprocess(
  (text) => (text === '' ? NaN : Number(text)),
  z.number('Enter a number.'),
);

/** The body of a 204 response. */
export const noContentSchema = z.null();

/** Converts epoch milliseconds, or a timestamp with an offset, to the form of `instantSchema`. */
export function formatInstant(instant: string | number): string {
  return new Date(instant).toISOString();
}
