import { normalizeIdentifier } from '@chef-hire/core/common/text';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import * as z from 'zod';
import { InvalidFieldError } from '../../platform/errors';

const emailSchema = z.email().max(254);

export function isEmailContact(contact: string): boolean {
  return contact.includes('@');
}

/** Returns E.164. A number without a country code belongs to the first of `countries`. */
export function parsePhoneNumber(text: string, countries: string[], fieldName: string): string {
  const defaultCountry = countries.find((country) => isSupportedCountry(country));
  const phoneNumber = parsePhoneNumberFromString(normalizeIdentifier(text), { defaultCountry });
  if (phoneNumber?.isValid()) return phoneNumber.number;
  throw new InvalidFieldError(fieldName, 'Enter a full phone number, with its area code.');
}

export function isPhoneNumberInCountries(phoneNumber: string, countries: string[]): boolean {
  return countries.includes(parsePhoneNumberFromString(phoneNumber)?.country ?? '');
}

/** Returns the `authId` of a contact as typed: a lower-case e-mail address or an E.164 number. */
export function parseContact(text: string, countries: string[]): string {
  const contact = normalizeIdentifier(text).toLowerCase();
  if (!/[@\p{L}]/u.test(contact)) return parsePhoneNumber(contact, countries, 'contact');
  if (emailSchema.safeParse(contact).success) return contact;
  throw new InvalidFieldError('contact', 'Enter a full e-mail address, such as pat@example.com.');
}
