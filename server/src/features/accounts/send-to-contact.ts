import type { Context } from '../../platform/context';
import type { Mail } from '../../ports/mail-sender';
import { isEmailContact, isPhoneNumberInCountries } from './contacts';

/** Sends an e-mail, or an SMS if `to` is a phone number in a served country. Call it from a job. */
export async function sendToContact(
  { mail, sms, settings }: Context,
  { to, subject, text }: Mail,
): Promise<void> {
  if (isEmailContact(to)) {
    await mail.sendMail({ to, subject, text });
  } else if (isPhoneNumberInCountries(to, settings.countries)) {
    await sms?.sendSms({ to, text: `${subject}\n${text}` });
  }
}
