import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@chef-hire/core/accounts/sign-in';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '@chef-hire/core/common/durations';
import type { Context } from '../../platform/context';
import { InvalidFieldError, UnavailableError } from '../../platform/errors';
import { getClientNetwork } from '../../platform/http/client-network';
import type { RateLimit } from '../../platform/rate-limiter';
import { isEmailContact, isPhoneNumberInCountries, parseContact } from '../accounts';
import { computeKeyedHash } from './keyed-hash';

const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;

const CONTACT_LIMIT: RateLimit = {
  name: 'codes_per_contact',
  maxCount: 5,
  windowMs: 15 * MINUTE_MS,
  message: "You've asked for a lot of codes. Try again in 15 minutes.",
};

/** Set for many people behind one carrier's address. */
const IP_ADDRESS_LIMIT: RateLimit = {
  name: 'codes_per_ip_address',
  maxCount: 100,
  windowMs: HOUR_MS,
  message: 'Too many codes were requested from your network. Try again in an hour.',
};

interface CodeChannel {
  sendCode(code: string): Promise<void>;
  /** Shown to the user when `sendCode` fails. */
  outageError: UnavailableError;
}

function formatCodeText(code: string): string {
  return `${code} is your Chef Hire code. It works for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`;
}

function createMailChannel({ mail }: Context, to: string): CodeChannel {
  return {
    sendCode: (code) =>
      mail.sendMail({
        to,
        subject: 'Your Chef Hire sign-in code',
        text: `${formatCodeText(code)}\n\nIf you didn't ask for it, you can ignore this e-mail.`,
      }),
    outageError: new UnavailableError(
      'mail_unavailable',
      "We can't send e-mail to this address right now. Check it, or try again in a few minutes.",
    ),
  };
}

function createSmsChannel({ sms, settings }: Context, to: string): CodeChannel {
  if (!sms) throw new InvalidFieldError('contact', 'Use your e-mail address to sign in.');
  if (!isPhoneNumberInCountries(to, settings.countries)) {
    throw new InvalidFieldError(
      'contact',
      "We can't text numbers in that country. Use your e-mail address instead.",
    );
  }
  return {
    sendCode: (code) =>
      sms.sendSms({
        to,
        text: formatCodeText(code),
        validitySeconds: CODE_LIFETIME_MS / SECOND_MS,
      }),
    outageError: new UnavailableError(
      'sms_unavailable',
      "We can't text this number right now. Use your e-mail address, or try again in a few minutes.",
    ),
  };
}

async function consumeRequestQuota(context: Context, limit: RateLimit, key: string): Promise<void> {
  const hashedKey = computeKeyedHash(context.settings, key).toString('base64url');
  await context.rateLimiter.consumeQuota(limit, hashedKey);
}

/** Returns the challenge's id. It never reads `users`, so no reply can show whether an account exists. */
export async function requestCode(
  context: Context,
  contact: string,
  ipAddress: string,
): Promise<string> {
  const { db, settings, clock, logger } = context;
  const authId = parseContact(contact, settings.countries);
  const channel = isEmailContact(authId)
    ? createMailChannel(context, authId)
    : createSmsChannel(context, authId);
  await consumeRequestQuota(context, IP_ADDRESS_LIMIT, getClientNetwork(ipAddress));
  await consumeRequestQuota(context, CONTACT_LIMIT, authId);

  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db
    .insertInto('signInChallenges')
    .values({
      id,
      authId,
      codeHash: computeKeyedHash(settings, id, code),
      expiresAt: addMilliseconds(clock.now(), CODE_LIFETIME_MS),
    })
    .execute();

  // Sent within the request instead of by a job, so that the code is never stored and a failure is reported.
  await channel.sendCode(code).catch((error: unknown) => {
    logger.error({ err: error }, 'Sending a sign-in code failed');
    throw channel.outageError;
  });
  return id;
}
