import { sql, type RawBuilder } from 'kysely';
import { InvalidFieldError } from '../../platform/errors';
import { parseContact } from '../accounts';

/** A condition on `users` for a sign-in or profile contact as typed. Null if `text` is not a contact. */
export function createContactFilter(text: string, countries: string[]): RawBuilder<boolean> | null {
  try {
    return sql`${parseContact(text, countries)} in (users.auth_id, users.phone)`;
  } catch (error) {
    if (error instanceof InvalidFieldError) return null;
    throw error;
  }
}
