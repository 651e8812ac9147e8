import type { Context } from '../../platform/context';
import type { Mail } from '../../ports/mail-sender';
import { isEmailContact, isPhoneNumberInCountries } from './contacts';

/** False for a phone number when the deployment has no SMS or does not serve its country. */
export function canReachContact({ sms, settings }: Context, contact: string): boolean {
  if (isEmailContact(contact)) return true;
  return sms !== null && isPhoneNumberInCountries(contact, settings.countries);
}

/** Sends an e-mail, or an SMS if `to` is a phone number that can be reached. Call it from a job. */
export async function sendToContact(context: Context, { to, subject, text }: Mail): Promise<void> {
  if (isEmailContact(to)) {
    await context.mail.sendMail({ to, subject, text });
  } else if (canReachContact(context, to)) {
    await context.sms?.sendSms({ to, text: `${subject}\n${text}` });
  }
}
