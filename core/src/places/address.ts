import * as z from 'zod';
import { createMultilineSchema, createSingleLineSchema } from '../common/text';
import { pointSchema } from './geometry';

/** A country and its state or province, such as `US-IL`. */
export const regionCodeSchema = z
  .string('Choose a state or province.')
  .regex(/^[A-Z]{2}-[A-Z0-9]{1,10}$/);

/** What a person enters. The server derives the time zone from the position. */
export const postalAddressInputSchema = pointSchema.extend({
  line1: createSingleLineSchema(120).min(1, 'Enter the street and number.'),
  line2: createSingleLineSchema(120).default(''),
  city: createSingleLineSchema(120).min(1, 'Choose a city or postcode from the list.'),
  region: regionCodeSchema,
  postcode: createSingleLineSchema(16).default(''),
  instructions: createMultilineSchema(300).default(''),
});
export type PostalAddressInput = z.infer<typeof postalAddressInputSchema>;

export const postalAddressSchema = postalAddressInputSchema.extend({ timeZone: z.string() });
export type PostalAddress = z.infer<typeof postalAddressSchema>;
